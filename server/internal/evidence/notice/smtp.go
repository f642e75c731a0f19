package notice

import (
	"errors"
	"fmt"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

// errInvalidSMTPURL omits the value, which can contain a password.
var errInvalidSMTPURL = errors.New(
	"SMTP_URL must have the form smtp://[user:password@]host[:port][?tls=off] or smtps://[user:password@]host[:port]")

// newSMTPClient requires TLS unless rawURL has the query tls=off. It does not connect.
func newSMTPClient(rawURL string) (*mail.Client, error) {
	smtpURL, err := url.Parse(rawURL)
	if err != nil {
		return nil, errInvalidSMTPURL
	}
	options := []mail.Option{}
	switch smtpURL.Scheme + "?" + smtpURL.RawQuery {
	case "smtps?":
		options = append(options, mail.WithSSL(), mail.WithPort(mail.DefaultPortSSL))
	case "smtp?":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory), mail.WithPort(mail.DefaultPortTLS))
	case "smtp?tls=off":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, errInvalidSMTPURL
	}
	if port, err := strconv.Atoi(smtpURL.Port()); err == nil {
		options = append(options, mail.WithPort(port))
	}
	if smtpURL.User != nil {
		password, _ := smtpURL.User.Password()
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(smtpURL.User.Username()), mail.WithPassword(password))
	}
	client, err := mail.NewClient(smtpURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client from SMTP_URL: %w", err)
	}
	return client, nil
}
