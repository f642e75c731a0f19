// Package page renders what a recipient reads: the evidence page, its error pages and the report in the ZIP.
package page

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"

	"tillsight/internal/evidence/manifest"
)

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed assets/theme.css
	themeStyles string
	//go:embed assets/page.css
	pageStyles string
	//go:embed assets/player.css
	playerStyles string
	//go:embed assets/print.css
	printStyles string
	//go:embed assets/link.js
	linkScript string
	//go:embed assets/player.js
	playerScript string
	// LogoPNG is the image that link previews show in place of a frame of the footage.
	//
	//go:embed assets/logo.png
	LogoPNG []byte
)

// ContentType is the media type of every rendered document.
const ContentType = "text/html; charset=utf-8"

var styles = themeStyles + pageStyles + playerStyles + printStyles

// ContentSecurityPolicy permits only the embedded styles and scripts, and requests to the page's own origin.
var ContentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src %s; script-src %s %s; img-src 'self' data:; media-src 'self'; "+
		"connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	buildHashSource(styles), buildHashSource(linkScript), buildHashSource(playerScript),
)

var templates = template.Must(template.New("").Funcs(formatFunctions).Funcs(template.FuncMap{
	"getStyles":       func() template.CSS { return template.CSS(styles) },
	"getLinkScript":   func() template.JS { return template.JS(linkScript) },
	"getPlayerScript": func() template.JS { return template.JS(playerScript) },
	"getLogoDataURL":  func() template.URL { return buildDataURL("image/png", LogoPNG) },
	"buildDataURL":    buildDataURL,
}).ParseFS(templateFiles, "templates/*.gohtml"))

// URLs are the addresses that the evidence page refers to.
type URLs struct {
	Logo       string
	Download   string
	ReportOpen string
	RenewMedia string
	// Media maps each file name to its signed URL.
	Media map[string]string
}

// RenderEvidence returns the page behind an active link.
func RenderEvidence(contents manifest.Manifest, urls URLs) ([]byte, error) {
	data := newView(contents)
	data.URLs = &urls
	return renderTemplate("evidence.gohtml", data)
}

// RenderReport returns a printable document that loads no other resource. thumbnails maps file names to image data.
func RenderReport(contents manifest.Manifest, thumbnails map[string][]byte) ([]byte, error) {
	data := newView(contents)
	data.Thumbnails = thumbnails
	return renderTemplate("report.gohtml", data)
}

func renderTemplate(name string, data any) ([]byte, error) {
	var buffer bytes.Buffer
	if err := templates.ExecuteTemplate(&buffer, name, data); err != nil {
		return nil, fmt.Errorf("render template %s: %w", name, err)
	}
	return buffer.Bytes(), nil
}

func buildHashSource(inlineContent string) string {
	digest := sha256.Sum256([]byte(inlineContent))
	return "'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'"
}

// buildDataURL bypasses the template's URL filter, so contentType must be an image type chosen by the server.
func buildDataURL(contentType string, data []byte) template.URL {
	return template.URL("data:" + contentType + ";base64," + base64.StdEncoding.EncodeToString(data))
}
