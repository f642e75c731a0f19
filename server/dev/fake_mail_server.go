package main

import (
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/emersion/go-smtp"
)

// newFakeMailServer returns an SMTP server that saves each message as an .eml file in directory.
func newFakeMailServer(directory string) *smtp.Server {
	return smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return mailSession{directory: directory}, nil
	}))
}

type mailSession struct {
	directory string
}

func (s mailSession) Data(message io.Reader) error {
	content, err := io.ReadAll(message)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return err
	}
	fileName := time.Now().UTC().Format("20060102-150405.000000000") + ".eml"
	return os.WriteFile(filepath.Join(s.directory, fileName), content, 0o600)
}

func (mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (mailSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (mailSession) Reset()                               {}
func (mailSession) Logout() error                        { return nil }
