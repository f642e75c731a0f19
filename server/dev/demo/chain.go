// Package demo plays the store platform of a fictional chain: it seeds a history, and keeps writing transactions.
package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillsight/internal/auth"
)

const registersPerStore = 2

// Login is one entry of dev/testLogins.json.
type Login struct {
	Name       string   `json:"name"`
	Phone      string   `json:"phone"`
	Password   string   `json:"password"`
	Role       string   `json:"role"`
	StoreCodes []string `json:"storeCodes"`
	Active     bool     `json:"active"`
}

type store struct {
	code         string
	name         string
	timezone     string
	sellsFuel    bool
	cashierNames []string
}

var stores = []store{
	{"114", "Lakeview #114", "America/Chicago", true, []string{"Luis M.", "Grace T.", "Dana R.", "Ben H.", "Nina P."}},
	{"131", "Elm & 5th", "America/Chicago", false, []string{"Joel B.", "Priya S.", "Carla V.", "Wes D."}},
	{"209", "Route 9 Travel Stop", "America/New_York", true, []string{"Hank F.", "Mei L.", "Omar K.", "Rosa G."}},
	{"218", "Harbor Market", "America/New_York", false, []string{"Ivy C.", "Marcus J.", "Zoë A.", "Paul N."}},
	{"322", "Airport Road", "America/Denver", true, []string{"Andre S.", "Tess W.", "Kim Y.", "José E."}},
	{"340", "Canyon Crossing", "America/Denver", true, []string{"Leah O.", "Trent I.", "Farah Z.", "Cody U."}},
}

var organizationID = deriveID("organization")

// deriveID returns the same id for the same keys on every run.
func deriveID(keys ...any) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Appendln(nil, keys...))
}

// createChain inserts the organization, its stores and logins in one transaction, unless the organization exists.
func (p *Platform) createChain(ctx context.Context, logins []Login) error {
	var exists bool
	err := p.database.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM organizations WHERE id = $1)", organizationID).Scan(&exists)
	if err != nil || exists {
		return err
	}

	var batch pgx.Batch
	batch.Queue("INSERT INTO organizations (id, name, records_email) VALUES ($1, $2, $3)",
		organizationID, "Northline Fuel & Market", "records@northline.example")
	for storeIndex, store := range stores {
		storeID := deriveID(store.code)
		batch.Queue("INSERT INTO stores (id, org_id, name, timezone, code) VALUES ($1, $2, $3, $4, $5)",
			storeID, organizationID, store.name, store.timezone, store.code)
		for index := range registersPerStore {
			batch.Queue("INSERT INTO registers (id, store_id, label) VALUES ($1, $2, $3)",
				deriveID(store.code, index), storeID, fmt.Sprintf("Register %d", index+1))
		}
		for index, name := range store.cashierNames {
			batch.Queue("INSERT INTO cashiers (id, store_id, name, pos_code) VALUES ($1, $2, $3, $4)",
				deriveID(name), storeID, name, fmt.Sprintf("%04d", 403+storeIndex*100+index*7))
		}
	}
	for _, login := range logins {
		passwordHash, err := auth.HashPassword(login.Password)
		if err != nil {
			return fmt.Errorf("login %s: %w", login.Phone, err)
		}
		batch.Queue(`INSERT INTO user_profiles (org_id, phone, display_name, role, active, password_hash, store_ids)
			VALUES ($1, $2, $3, $4, $5, $6, ARRAY(SELECT id FROM stores WHERE org_id = $1 AND code = ANY($7)))`,
			organizationID, login.Phone, login.Name, login.Role, login.Active, passwordHash, login.StoreCodes)
	}
	return p.database.Pool.SendBatch(ctx, &batch).Close()
}
