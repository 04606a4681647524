package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const accountColumns = `u.id, u.name, u.role, u.dealer_id, u.can_order, u.can_collect, u.active,
	c.name, c.currency, c.time_zone`

// account is a principal with the state that decides whether it may act.
type account struct {
	Principal
	isActive   bool
	lastUsedAt time.Time
}

// LoadPrincipal returns userID as a principal without a session, for work done outside a request.
func LoadPrincipal(ctx context.Context, db *gorm.DB, userID uuid.UUID) (Principal, error) {
	row := db.WithContext(ctx).Raw(`SELECT `+accountColumns+` FROM users u, company c WHERE u.id = ?`, userID).Row()
	var found account
	if err := found.scan(row); err != nil {
		return Principal{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return found.Principal, nil
}

// findSessionAccount runs on every request, so it scans by position rather than through GORM's reflection.
func findSessionAccount(db *gorm.DB, sessionID uuid.UUID) (account, error) {
	row := db.Raw(`SELECT `+accountColumns+`, s.last_used_at
		FROM sessions s JOIN users u ON u.id = s.user_id CROSS JOIN company c WHERE s.id = ?`, sessionID).Row()
	found := account{Principal: Principal{SessionID: sessionID}}
	err := found.scan(row, &found.lastUsedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return account{}, errUnauthenticated
	}
	if err != nil {
		return account{}, fmt.Errorf("find session: %w", err)
	}
	return found, nil
}

// scan reads accountColumns into a, and the columns after them into extraTargets.
func (a *account) scan(row *sql.Row, extraTargets ...any) error {
	var timeZone string
	targets := []any{
		&a.UserID, &a.Name, &a.Role, &a.DealerID, &a.CanOrder, &a.CanCollect, &a.isActive,
		&a.Company.Name, &a.Company.Currency, &timeZone,
	}
	if err := row.Scan(append(targets, extraTargets...)...); err != nil {
		return err
	}
	var err error
	a.Company.Location, err = loadLocation(timeZone)
	return err
}

// locations caches time.LoadLocation, which reads and parses a file on each call.
var locations sync.Map

func loadLocation(name string) (*time.Location, error) {
	cached, _ := locations.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locations.Store(name, location)
	return location, nil
}
