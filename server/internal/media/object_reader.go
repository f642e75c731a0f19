package media

import (
	"context"
	"io"
)

// ObjectReader is an io.ReadSeekCloser over one object, for http.ServeContent.
type ObjectReader struct {
	openBody    func(offsetBytes int64) (io.ReadCloser, error)
	sizeBytes   int64
	offsetBytes int64
	// body is nil until the first Read after a Seek.
	body io.ReadCloser
}

// NewObjectReader checks key at once, so that a storage failure is known before a response starts.
func (s *Storage) NewObjectReader(ctx context.Context, key string, sizeBytes int64) (*ObjectReader, error) {
	if _, err := s.GetObjectSize(ctx, key); err != nil {
		return nil, err
	}
	openBody := func(offsetBytes int64) (io.ReadCloser, error) { return s.OpenObject(ctx, key, offsetBytes) }
	return &ObjectReader{openBody: openBody, sizeBytes: sizeBytes}, nil
}

// Read implements io.Reader.
func (r *ObjectReader) Read(buffer []byte) (byteCount int, err error) {
	if r.body == nil {
		if r.body, err = r.openBody(r.offsetBytes); err != nil {
			return 0, err
		}
	}
	byteCount, err = r.body.Read(buffer)
	r.offsetBytes += int64(byteCount)
	return byteCount, err
}

// Seek implements io.Seeker without sending a request.
func (r *ObjectReader) Seek(offsetBytes int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offsetBytes += r.offsetBytes
	case io.SeekEnd:
		offsetBytes += r.sizeBytes
	}
	r.offsetBytes = offsetBytes
	return offsetBytes, r.Close()
}

// Close implements io.Closer.
func (r *ObjectReader) Close() error {
	if r.body == nil {
		return nil
	}
	err := r.body.Close()
	r.body = nil
	return err
}
