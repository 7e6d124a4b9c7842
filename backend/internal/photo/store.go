package photo

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"lintel/internal/encryption"
)

// Store keeps one encrypted file per photo in a directory that all replicas share.
type Store struct {
	directory string
	keyring   *encryption.Keyring
}

// NewStore returns a Store that creates directory on its first write.
func NewStore(directory string, keyring *encryption.Keyring) *Store {
	return &Store{directory: directory, keyring: keyring}
}

// Write encrypts and stores content.
func (s *Store) Write(id uuid.UUID, content []byte) error {
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return fmt.Errorf("create photo directory: %w", err)
	}
	if err := os.WriteFile(s.getPath(id), s.keyring.Encrypt(content), 0o600); err != nil {
		return fmt.Errorf("write photo id=%s: %w", id, err)
	}
	return nil
}

// Read returns the decrypted content. The error wraps fs.ErrNotExist when the file is missing.
func (s *Store) Read(id uuid.UUID) ([]byte, error) {
	ciphertext, err := os.ReadFile(s.getPath(id))
	if err != nil {
		return nil, fmt.Errorf("read photo id=%s: %w", id, err)
	}
	return s.keyring.Decrypt(ciphertext)
}

// Delete removes the file. A missing file is not an error, so an interrupted job can run again.
func (s *Store) Delete(id uuid.UUID) error {
	if err := os.Remove(s.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete photo id=%s: %w", id, err)
	}
	return nil
}

func (s *Store) getPath(id uuid.UUID) string {
	return filepath.Join(s.directory, id.String())
}
