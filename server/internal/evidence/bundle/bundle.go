// Package bundle writes an evidence package as a ZIP that `sha256sum -c SHA256SUMS` verifies.
package bundle

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"

	"tillsight/internal/evidence/manifest"
	"tillsight/internal/evidence/page"
)

// ContentType is the media type of a bundle.
const ContentType = "application/zip"

const checksumLineFormat = "%s  %s\n"

// OpenFileFunc opens an archived file for reading.
type OpenFileFunc func(file manifest.File) (io.ReadCloser, error)

// Bundle is a package's ZIP, ready to stream.
type Bundle struct {
	contents  manifest.Manifest
	openFile  OpenFileFunc
	documents []manifest.Document
}

// New renders the report and manifest.json of contents.
func New(contents manifest.Manifest, openFile OpenFileFunc) (*Bundle, error) {
	b := &Bundle{contents: contents, openFile: openFile}
	thumbnails := map[string][]byte{}
	for _, clip := range contents.Clips {
		if clip.Thumbnail == nil {
			continue
		}
		var image bytes.Buffer
		if err := b.copyFile(&image, *clip.Thumbnail); err != nil {
			return nil, err
		}
		thumbnails[clip.Thumbnail.Name] = image.Bytes()
	}
	report, err := page.RenderReport(contents, thumbnails)
	if err != nil {
		return nil, err
	}
	manifestDocument, err := contents.EncodeDocument()
	if err != nil {
		return nil, err
	}
	b.documents = []manifest.Document{manifest.NewDocument("report.html", report), manifestDocument}
	return b, nil
}

// AddDocument includes document in the ZIP and in SHA256SUMS.
func (b *Bundle) AddDocument(document manifest.Document) {
	b.documents = append(b.documents, document)
}

// FileName returns a name such as "evidence-2027-01-09-1b9d6bcd.zip", which contains no user text.
func (b *Bundle) FileName() string {
	createdAt := b.contents.Store.Timezone.Convert(b.contents.CreatedAt)
	return fmt.Sprintf("evidence-%s-%.8s.zip", createdAt.Format("2006-01-02"), b.contents.PackageID)
}

// WriteZIP streams the ZIP to output. After an error, the output lacks its central directory and does not open.
func (b *Bundle) WriteZIP(output io.Writer) error {
	archive := zip.NewWriter(output)
	var checksums bytes.Buffer
	for _, document := range b.documents {
		if err := b.writeDocument(archive, document); err != nil {
			return err
		}
		fmt.Fprintf(&checksums, checksumLineFormat, document.SHA256, document.Name)
	}
	for _, file := range b.contents.ListFiles() {
		entry, err := b.createEntry(archive, file.Name, zip.Store)
		if err != nil {
			return err
		}
		if err := b.copyFile(entry, file); err != nil {
			return err
		}
		// The hash recorded at archiving, not a new one, so that a change in storage fails the recipient's check.
		fmt.Fprintf(&checksums, checksumLineFormat, file.SHA256, file.Name)
	}
	if err := b.writeDocument(archive, manifest.NewDocument("SHA256SUMS", checksums.Bytes())); err != nil {
		return err
	}
	return archive.Close()
}

func (b *Bundle) writeDocument(archive *zip.Writer, document manifest.Document) error {
	entry, err := b.createEntry(archive, document.Name, zip.Deflate)
	if err != nil {
		return err
	}
	_, err = entry.Write(document.Content)
	return err
}

func (b *Bundle) createEntry(archive *zip.Writer, name string, method uint16) (io.Writer, error) {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: b.contents.ArchivedAt})
	if err != nil {
		return nil, fmt.Errorf("create ZIP entry %s: %w", name, err)
	}
	return entry, nil
}

func (b *Bundle) copyFile(destination io.Writer, file manifest.File) error {
	source, err := b.openFile(file)
	if err != nil {
		return fmt.Errorf("open archived file %s: %w", file.Name, err)
	}
	defer source.Close()
	if _, err := io.Copy(destination, source); err != nil {
		return fmt.Errorf("copy archived file %s: %w", file.Name, err)
	}
	return nil
}
