// Package mail sends the sign-in code by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout     = 10 * time.Second
	submissionPort  = 587
	implicitTLSPort = 465
)

// Sender sends mail through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender parses smtp://user:password@host:port (mandatory STARTTLS) or
// smtps://... (implicit TLS). The query tls=none turns STARTTLS off.
func NewSender(smtpURL, from string) (*Sender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The value can contain a password, so the message omits it.
		return nil, errors.New("SMTP_URL is not an smtp:// or smtps:// URL")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	client, err := gomail.NewClient(parsed.Hostname(), buildOptions(parsed)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildOptions(smtpURL *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	port := submissionPort
	switch {
	case smtpURL.Scheme == "smtps":
		port = implicitTLSPort
		options = append(options, gomail.WithSSL())
	case smtpURL.Query().Get("tls") == "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(smtpURL.Port()); err == nil {
		port = explicitPort
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

// SendSignInCode mails code to recipient.
func (s *Sender) SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	message.Subject(code + " is your Throughline sign-in code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(
		"Your Throughline sign-in code is %s.\n\nIt works once, for the next %.0f minutes.\n"+
			"If you didn't ask for it, you can ignore this email.\n", code, lifetime.Minutes()))
	return s.client.DialAndSendWithContext(ctx, message)
}
