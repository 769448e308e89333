// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSigningKeyLength = 32
	// Migrations hold one connection for the lock and query on another.
	minDatabaseConnections = 2
)

// Storage selects where media files are kept: a directory or an S3 bucket.
type Storage struct {
	Directory  string `env:"STORAGE_DIRECTORY"`
	S3Bucket   string `env:"S3_BUCKET"`
	S3Endpoint string `env:"S3_ENDPOINT"`
}

// Data holds the settings that the server and the operator commands share.
type Data struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	Storage                Storage
}

// Limits holds the quotas and the hourly rate limits.
type Limits struct {
	UploadBytes            int64 `env:"UPLOAD_LIMIT_BYTES" envDefault:"2147483648"`
	StorageBytes           int64 `env:"STORAGE_LIMIT_BYTES" envDefault:"10737418240"`
	RecordBytes            int64 `env:"RECORD_LIMIT_BYTES" envDefault:"536870912"`
	CodeRequestsPerEmail   int   `env:"CODE_REQUESTS_PER_EMAIL" envDefault:"10"`
	AuthRequestsPerAddress int   `env:"AUTH_REQUESTS_PER_ADDRESS" envDefault:"120"`
	LinkRequestsPerUser    int   `env:"LINK_REQUESTS_PER_USER" envDefault:"60"`
}

// Server holds every setting of the API server.
type Server struct {
	Data
	Limits         Limits
	RedisURL       string        `env:"REDIS_URL,notEmpty"`
	SMTPURL        string        `env:"SMTP_URL,notEmpty"`
	MailFrom       string        `env:"MAIL_FROM,notEmpty"`
	SigningKey     SigningKey    `env:"SIGNING_KEY,notEmpty"`
	PublicURL      string        `env:"PUBLIC_URL,notEmpty"`
	ListenAddress  string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress string        `env:"METRICS_ADDRESS"`
	CORSOrigins    []string      `env:"CORS_ORIGINS"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES"`
	AccessTokenTTL time.Duration `env:"ACCESS_TOKEN_TTL" envDefault:"15m"`
	LogLevel       slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadServer reads the server's settings from environment, a list of NAME=value pairs.
func LoadServer(environment []string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, err
	}
	return settings, errors.Join(settings.Data.validate(), settings.Limits.validate(), settings.validate())
}

// LoadData reads the database and storage settings from environment.
func LoadData(environment []string) (Data, error) {
	settings, err := env.ParseAsWithOptions[Data](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Data{}, err
	}
	return settings, settings.validate()
}

func (d Data) validate() error {
	if (d.Storage.Directory == "") == (d.Storage.S3Bucket == "") {
		return errors.New("exactly one of STORAGE_DIRECTORY and S3_BUCKET must be set")
	}
	if d.DatabaseMaxConnections < minDatabaseConnections {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least %d", d.DatabaseMaxConnections, minDatabaseConnections)
	}
	return nil
}

func (l Limits) validate() error {
	return errors.Join(
		checkPositive("UPLOAD_LIMIT_BYTES", l.UploadBytes),
		checkPositive("STORAGE_LIMIT_BYTES", l.StorageBytes),
		checkPositive("RECORD_LIMIT_BYTES", l.RecordBytes),
		checkPositive("CODE_REQUESTS_PER_EMAIL", l.CodeRequestsPerEmail),
		checkPositive("AUTH_REQUESTS_PER_ADDRESS", l.AuthRequestsPerAddress),
		checkPositive("LINK_REQUESTS_PER_USER", l.LinkRequestsPerUser),
	)
}

func (s Server) validate() error {
	errs := []error{checkPositive("ACCESS_TOKEN_TTL", s.AccessTokenTTL), checkHTTPURL("PUBLIC_URL", s.PublicURL)}
	if len(s.SigningKey) < minSigningKeyLength {
		errs = append(errs, fmt.Errorf("SIGNING_KEY has %d characters, expected at least %d", len(s.SigningKey), minSigningKeyLength))
	}
	for _, origin := range s.CORSOrigins {
		errs = append(errs, checkHTTPURL("CORS_ORIGINS", origin))
	}
	return errors.Join(errs...)
}

func checkPositive[Number ~int | ~int64](name string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", name, value)
	}
	return nil
}

func checkHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s has %q, expected an http or https URL", name, value)
	}
	return nil
}
