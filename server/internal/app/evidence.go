package app

import "tillsight/internal/httpapi"

func (a *App) newEvidenceDependencies() httpapi.EvidenceDependencies {
	return httpapi.EvidenceDependencies{}
}
