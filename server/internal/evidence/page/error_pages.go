package page

var (
	// LinkUnavailableHTML is the one page for unknown, expired and revoked links.
	LinkUnavailableHTML = mustRenderError(errorContent{
		Icon:    "lock",
		Heading: "This link is no longer available.",
		Help:    "If you still need the receipt and clips, ask the person who sent it for a new link.",
	})
	// ServerErrorHTML is the page for a failure that says nothing about the link's status.
	ServerErrorHTML = mustRenderError(errorContent{
		Icon:    "clock",
		Heading: "We can’t open this right now.",
		Help:    "The problem is on our side. Keep the link, and try it again in a few minutes.",
	})
)

type errorContent struct {
	Icon    string
	Heading string
	Help    string
}

func mustRenderError(content errorContent) []byte {
	document, err := renderTemplate("error.gohtml", content)
	if err != nil {
		panic(err)
	}
	return document
}
