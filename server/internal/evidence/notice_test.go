package evidence_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"path"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tillsight/internal/testutil"
)

// fakeMailServer is an SMTP server without TLS, and the session of each of its connections.
type fakeMailServer struct {
	url         string
	messages    chan receivedMail
	isRejecting atomic.Bool
}

type receivedMail struct {
	header mail.Header
	body   string
}

func startFakeMailServer(t *testing.T) *fakeMailServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	fake := &fakeMailServer{url: "smtp://" + listener.Addr().String(), messages: make(chan receivedMail, 4)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return fake, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return fake
}

func (f *fakeMailServer) Data(reader io.Reader) error {
	if f.isRejecting.Load() {
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	f.messages <- receivedMail{header: message.Header, body: string(body)}
	return err
}

func (*fakeMailServer) Mail(string, *smtp.MailOptions) error { return nil }
func (*fakeMailServer) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*fakeMailServer) Reset()                               {}
func (*fakeMailServer) Logout() error                        { return nil }

func (f *fakeMailServer) waitForMail(t *testing.T) receivedMail {
	t.Helper()
	testutil.WaitUntil(t, "a mail arrives", func() bool { return len(f.messages) > 0 })
	return <-f.messages
}

func startMailScenario(t *testing.T, mailServer *fakeMailServer, overrides ...func(*testutil.Options)) *scenario {
	t.Helper()
	configureMail := func(options *testutil.Options) {
		options.Config.SMTPURL, options.Config.MailFrom = mailServer.url+"?tls=off", "tillsight@example.com"
	}
	s := startScenario(t, append([]func(*testutil.Options){configureMail}, overrides...)...)
	s.Exec(t, "UPDATE organizations SET records_email = 'records@example.com'")
	return s
}

func TestCreationNoticeHasHashesAndNoLink(t *testing.T) {
	t.Parallel()
	mailServer := startFakeMailServer(t)
	linkPath := startMailScenario(t, mailServer).createLink(t)

	actual := mailServer.waitForMail(t)

	require.Equal(t, "<records@example.com>", actual.header.Get("To"))
	require.Equal(t, "Evidence link created: Carton voided", actual.header.Get("Subject"))
	require.Contains(t, actual.body, videoSHA256+"  "+videoFileName)
	require.NotContains(t, actual.body, path.Base(linkPath))
}

func TestRevocationSendsNotice(t *testing.T) {
	t.Parallel()
	mailServer := startFakeMailServer(t)
	s := startMailScenario(t, mailServer)
	s.createPackage(t)
	mailServer.waitForMail(t)

	s.revokePackage(t)

	require.Contains(t, mailServer.waitForMail(t).body, s.creator.User.DisplayName+" revoked an evidence link")
}

func TestNoticeKeepsMarkupAndHeadersInTitleAsText(t *testing.T) {
	t.Parallel()
	mailServer := startFakeMailServer(t)
	s := startMailScenario(t, mailServer)
	s.input.Title = "<b>Café</b>\r\nCc: other@example.com"
	s.createPackage(t)

	actual := mailServer.waitForMail(t)

	subject, err := new(mime.WordDecoder).DecodeHeader(actual.header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, "Evidence link created: <b>Café</b> Cc: other@example.com", subject)
	require.Empty(t, actual.header.Get("Cc"))
	require.Equal(t, "text/plain; charset=UTF-8", actual.header.Get("Content-Type"))
	require.Contains(t, actual.body, "Title: <b>Café</b>")
}

func TestRejectedNoticeIsSentAgain(t *testing.T) {
	t.Parallel()
	mailServer := startFakeMailServer(t)
	mailServer.isRejecting.Store(true)
	s := startMailScenario(t, mailServer)
	s.createPackage(t)
	s.Logs.WaitForText(t, "try again later")

	mailServer.isRejecting.Store(false)
	s.Exec(t, "UPDATE evidence_notices SET next_attempt_at = next_attempt_at - interval '1 minute'")

	require.Contains(t, mailServer.waitForMail(t).body, videoSHA256)
}

func TestNoticeIsSentAfterRedisReturns(t *testing.T) {
	t.Parallel()
	mailServer, redis := startFakeMailServer(t), miniredis.RunT(t)
	redis.SetError("ERR unavailable")
	s := startMailScenario(t, mailServer, func(options *testutil.Options) { options.Config.RedisURL = "redis://" + redis.Addr() })
	s.createPackage(t)
	s.Logs.WaitForText(t, "evidence:notice")

	redis.SetError("")

	require.Contains(t, mailServer.waitForMail(t).body, videoSHA256)
}

func TestNoticeRequiresTLSByDefault(t *testing.T) {
	t.Parallel()
	mailServer := startFakeMailServer(t)
	s := startMailScenario(t, mailServer, func(options *testutil.Options) { options.Config.SMTPURL = mailServer.url })

	s.createPackage(t)

	s.Logs.WaitForText(t, "STARTTLS")
	require.Empty(t, mailServer.messages)
}

func TestNoNoticeIsQueuedWithoutRecordsEmail(t *testing.T) {
	t.Parallel()
	s := startScenario(t)

	s.createPackage(t)

	require.Zero(t, s.CountRows(t, "evidence_notices"))
}
