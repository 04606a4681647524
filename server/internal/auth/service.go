// Package auth signs users in and identifies the caller of each request.
package auth

import (
	"crypto/rand"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Options are the settings and collaborators of a Service.
type Options struct {
	// Secret signs session tokens and derives invite and reset codes.
	Secret     string
	BcryptCost int
	// OnSessionsRevoked is called after the commit that revoked sessions of userID.
	OnSessionsRevoked func(userID uuid.UUID)
	// OnCodeIssued is called after the commit that stored a code to be mailed.
	OnCodeIssued func()
}

// Service implements setup, sign-in, sessions, passwords and codes.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	options Options
	// getDummyHash returns a hash to compare against for an unknown email, so that it takes as long as a known one.
	getDummyHash func() (string, error)
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, now func() time.Time, options Options) *Service {
	return &Service{
		db:      db,
		now:     now,
		options: options,
		getDummyHash: sync.OnceValues(func() (string, error) {
			return HashPassword(rand.Text(), options.BcryptCost)
		}),
	}
}
