package config_test

import (
	"encoding/base64"
	"maps"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/config"
)

type variables = map[string]string

func loadServer(overrides variables) (config.Server, error) {
	environment := variables{
		"DATABASE_URL":           "postgres://lintel@localhost/lintel",
		"LINTEL_PUBLIC_URL":      "https://lintel.example.com/",
		"LINTEL_SECRET_KEY":      base64.StdEncoding.EncodeToString(make([]byte, 32)),
		"LINTEL_SMTP_URL":        "smtp://mail.example.com",
		"LINTEL_MAIL_FROM":       "lintel@example.com",
		"LINTEL_PHOTO_DIRECTORY": "/var/lib/lintel/photos",
	}
	maps.Copy(environment, overrides)
	return config.LoadServer(environment)
}

func TestServerListensOnLoopbackByDefault(t *testing.T) {
	actual, err := loadServer(nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	actual, err := loadServer(nil)

	require.NoError(t, err)
	assert.Equal(t, "https://lintel.example.com", actual.PublicURL)
}

func TestTrustedProxiesAllowPlainHTTPOffLoopback(t *testing.T) {
	actual, err := loadServer(variables{"LINTEL_LISTEN_ADDRESS": ":8080", "LINTEL_TRUSTED_PROXIES": "192.0.2.7, 10.0.0.0/8"})

	require.NoError(t, err)
	expected := config.Networks{netip.MustParsePrefix("192.0.2.7/32"), netip.MustParsePrefix("10.0.0.0/8")}
	assert.Equal(t, expected, actual.TrustedProxies)
}

func TestInvalidValueIsReportedByVariableName(t *testing.T) {
	cases := [][2]string{
		{"DATABASE_URL", ""},
		{"LINTEL_SECRET_KEY", ""},
		{"LINTEL_SECRET_KEY", "c2hvcnQ="},
		{"LINTEL_LISTEN_ADDRESS", "8080"},
		{"LINTEL_LISTEN_ADDRESS", ":8080"},
		{"LINTEL_PUBLIC_URL", "lintel.example.com"},
		{"LINTEL_PUBLIC_URL", "http://lintel.example.com"},
		{"LINTEL_INSTALL_URL", "the app store"},
		{"LINTEL_TLS_CERT_FILE", "certificate.pem"},
		{"LINTEL_TRUSTED_PROXIES", "proxy.example.com"},
	}
	for _, testCase := range cases {
		name, value := testCase[0], testCase[1]

		_, err := loadServer(variables{name: value})

		require.ErrorContains(t, err, name, "value=%q", value)
	}
}

func TestErrorOmitsSecretKey(t *testing.T) {
	_, err := loadServer(variables{"LINTEL_SECRET_KEY": "almost-the-real-key"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "almost-the-real-key")
}
