package testinfra

import (
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is an SMTP server that keeps the latest sign-in code of each recipient.
type Mailbox struct {
	Address          string
	codesByRecipient sync.Map
}

// StartMailbox listens until the test ends.
func StartMailbox(tb testing.TB) *Mailbox {
	tb.Helper()
	listener := Listen(tb)
	mailbox := &Mailbox{Address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{mailbox: mailbox}, nil
	}))
	go server.Serve(listener) //nolint:errcheck // Serve returns when the listener closes.
	return mailbox
}

// GetCode returns the latest code that was sent to recipient, or "".
func (m *Mailbox) GetCode(recipient string) string {
	stored, _ := m.codesByRecipient.Load(recipient)
	code, _ := stored.(string)
	return code
}

// Listen opens a free loopback port until the test ends.
func Listen(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })
	return listener
}

type mailSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Reset()                               {}
func (s *mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	s.mailbox.codesByRecipient.Store(s.recipient, string(codePattern.Find(body)))
	return err
}
