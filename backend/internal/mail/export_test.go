package mail

import "crypto/x509"

// TreatAsRemote makes a sender for a loopback test server trust roots and require encryption.
func (s *SMTPSender) TreatAsRemote(roots *x509.CertPool) {
	s.tlsConfig.RootCAs = roots
	s.requiresStartTLS = !s.usesImplicitTLS
}
