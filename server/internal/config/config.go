// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSigningKeyBytes = 32

// Config is the configuration of `tillsight serve`. An empty optional value turns its feature off.
type Config struct {
	DatabaseURL       string   `env:"DATABASE_URL,notEmpty"`
	RedisURL          string   `env:"REDIS_URL,notEmpty"`
	ListenAddress     string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicBaseURL     string   `env:"PUBLIC_BASE_URL,notEmpty"` // Has no trailing slash.
	SigningKey        string   `env:"SIGNING_KEY,notEmpty"`
	PushGatewayURL    string   `env:"PUSH_GATEWAY_URL"`
	PushIOSBundleID   string   `env:"PUSH_IOS_BUNDLE_ID" envDefault:"com.tillsight.app"`
	SMTPURL           string   `env:"SMTP_URL"`
	MailFrom          string   `env:"MAIL_FROM"`
	TrustedProxyCIDRs []string `env:"TRUSTED_PROXY_CIDRS"`
	MetricsAddress    string   `env:"METRICS_ADDRESS"`
	S3                S3
}

// S3 locates the bucket that holds clips, thumbnails and evidence archives.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	PublicEndpoint  string `env:"S3_PUBLIC_ENDPOINT"` // The endpoint that phones reach, if it differs from Endpoint.
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"S3_REGION,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Load parses environment, in the format of os.Environ. Its error names every missing or invalid variable.
func Load(environment []string) (Config, error) {
	var config Config
	parseErr := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)})
	config.PublicBaseURL = strings.TrimRight(config.PublicBaseURL, "/")
	for index, cidr := range config.TrustedProxyCIDRs {
		config.TrustedProxyCIDRs[index] = strings.TrimSpace(cidr)
	}
	return config, errors.Join(parseErr, config.validate())
}

func (c Config) validate() error {
	errs := []error{
		validateURL("REDIS_URL", c.RedisURL, "redis", "rediss"),
		validateURL("PUBLIC_BASE_URL", c.PublicBaseURL, "https", "http"),
		validateURL("S3_ENDPOINT", c.S3.Endpoint, "https", "http"),
		validateURL("S3_PUBLIC_ENDPOINT", c.S3.PublicEndpoint, "https", "http"),
		validateURL("PUSH_GATEWAY_URL", c.PushGatewayURL, "https", "http"),
		validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		validateAddress("LISTEN_ADDRESS", c.ListenAddress),
		validateAddress("METRICS_ADDRESS", c.MetricsAddress),
	}
	if c.SigningKey != "" && len(c.SigningKey) < minSigningKeyBytes {
		errs = append(errs, fmt.Errorf("SIGNING_KEY has %d bytes, expected at least %d", len(c.SigningKey), minSigningKeyBytes))
	}
	if _, err := mail.ParseAddress(c.MailFrom); c.SMTPURL != "" && err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM %q must be an email address when SMTP_URL is set", c.MailFrom))
	}
	for _, cidr := range c.TrustedProxyCIDRs {
		if _, err := netip.ParsePrefix(cidr); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXY_CIDRS entry %q must be a CIDR prefix, such as 10.0.0.0/8", cidr))
		}
	}
	return errors.Join(errs...)
}

// validateURL omits value from its error, because a URL may contain a password.
func validateURL(name, value string, schemes ...string) error {
	if value == "" {
		return nil
	}
	if parsed, err := url.Parse(value); err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

func validateAddress(name, value string) error {
	if _, _, err := net.SplitHostPort(value); value != "" && err != nil {
		return fmt.Errorf("%s %q must have the form host:port", name, value)
	}
	return nil
}
