// Package config reads and validates the production server's environment variables.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"lintel/internal/encryption"
	"lintel/internal/httpserver"
)

// Database is the configuration that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server is the configuration of "lintel serve". docs/deployment.md describes each variable.
type Server struct {
	Database       Database
	ListenAddress  string     `env:"LINTEL_LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string     `env:"LINTEL_METRICS_ADDRESS"`
	PublicURL      string     `env:"LINTEL_PUBLIC_URL,notEmpty"`
	InstallURL     string     `env:"LINTEL_INSTALL_URL"`
	SecretKey      SecretKey  `env:"LINTEL_SECRET_KEY,notEmpty"`
	SMTPURL        string     `env:"LINTEL_SMTP_URL,notEmpty"`
	MailFrom       string     `env:"LINTEL_MAIL_FROM,notEmpty"`
	PhotoDirectory string     `env:"LINTEL_PHOTO_DIRECTORY,notEmpty"`
	TLSCertFile    string     `env:"LINTEL_TLS_CERT_FILE"`
	TLSKeyFile     string     `env:"LINTEL_TLS_KEY_FILE"`
	TrustedProxies Networks   `env:"LINTEL_TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LINTEL_LOG_LEVEL"`
}

// SecretKey is the decoded LINTEL_SECRET_KEY.
type SecretKey []byte

// Networks is a comma-separated list of IP addresses and CIDR prefixes.
type Networks []netip.Prefix

// LoadDatabase reads the database's address from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// LoadServer reads the server's configuration from environment, and reports every invalid value.
func LoadServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	server.PublicURL = strings.TrimRight(server.PublicURL, "/")
	return server, errors.Join(server.validateTransport(), server.validatePublicURL(), server.validateInstallURL())
}

// UsesTLS reports whether the server terminates TLS itself.
func (s Server) UsesTLS() bool {
	return s.TLSCertFile != ""
}

func (s Server) validateTransport() error {
	if s.UsesTLS() != (s.TLSKeyFile != "") {
		return errors.New("LINTEL_TLS_CERT_FILE and LINTEL_TLS_KEY_FILE must be set together")
	}
	host, _, err := net.SplitHostPort(s.ListenAddress)
	if err != nil {
		return fmt.Errorf("LINTEL_LISTEN_ADDRESS=%q must have the form host:port", s.ListenAddress)
	}
	if !s.UsesTLS() && !httpserver.IsLoopbackHost(host) && len(s.TrustedProxies) == 0 {
		return fmt.Errorf("LINTEL_LISTEN_ADDRESS=%q is not a loopback address, so it requires "+
			"LINTEL_TLS_CERT_FILE and LINTEL_TLS_KEY_FILE, or LINTEL_TRUSTED_PROXIES", s.ListenAddress)
	}
	return nil
}

func (s Server) validatePublicURL() error {
	publicURL, err := url.Parse(s.PublicURL)
	if err != nil || publicURL.Host == "" || publicURL.RawQuery != "" || publicURL.Fragment != "" {
		return fmt.Errorf("LINTEL_PUBLIC_URL=%q must be an absolute URL without a query or fragment", s.PublicURL)
	}
	isLocalHTTP := publicURL.Scheme == "http" && httpserver.IsLoopbackHost(publicURL.Hostname())
	if publicURL.Scheme != "https" && !isLocalHTTP {
		return fmt.Errorf("LINTEL_PUBLIC_URL=%q must use https unless its host is a loopback address", s.PublicURL)
	}
	return nil
}

func (s Server) validateInstallURL() error {
	if installURL, err := url.Parse(s.InstallURL); s.InstallURL != "" && (err != nil || !installURL.IsAbs()) {
		return fmt.Errorf("LINTEL_INSTALL_URL=%q must be an absolute URL", s.InstallURL)
	}
	return nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *SecretKey) UnmarshalText(text []byte) error {
	key, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(key) != encryption.KeySize {
		return fmt.Errorf("LINTEL_SECRET_KEY must be %[1]d bytes in base64, as from `openssl rand -base64 %[1]d`",
			encryption.KeySize)
	}
	*k = key
	return nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			*n = append(*n, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("LINTEL_TRUSTED_PROXIES has %q, which is neither an IP address nor a CIDR prefix", entry)
		}
		*n = append(*n, network)
	}
	return nil
}
