package manifest

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
)

// Document is a generated file, small enough to hold in memory.
type Document struct {
	File
	Content []byte
}

// NewDocument measures and hashes content.
func NewDocument(name string, content []byte) Document {
	file := File{Name: name, SizeBytes: int64(len(content)), SHA256: fmt.Sprintf("%x", sha256.Sum256(content))}
	return Document{File: file, Content: content}
}

// EncodeDocument returns manifest.json. Its hash is printed and mailed, so a package must always encode to the
// same bytes: a field added to these types needs the omitzero option.
func (m Manifest) EncodeDocument() (Document, error) {
	content, err := json.MarshalIndent(m, "", "  ")
	if err != nil {
		return Document{}, fmt.Errorf("encode manifest of package %s: %w", m.PackageID, err)
	}
	return NewDocument("manifest.json", content), nil
}
