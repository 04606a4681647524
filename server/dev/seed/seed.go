// Package seed fills an empty database with a demo supplier. Its records go
// through the real services on a moved clock, so they obey every rule.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/config"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/storage"
	"tillbook/server/internal/workflow"
)

type seeder struct {
	timeline
	ctx    context.Context
	tx     *gorm.DB
	now    time.Time
	random *rand.Rand

	principals                 map[uuid.UUID]auth.Principal
	reps                       []auth.Principal
	admin, factory, dealerUser auth.Principal
	// dealers and products are keyed by name.
	dealers  map[string]api.Dealer
	products map[string]api.Product

	orders      *orders.Service
	collections *collections.Service
	expenses    *expenses.Service
}

// Options are the inputs of Run.
type Options struct {
	// UsersPath is the JSON file of the demo logins.
	UsersPath string
	Config    config.Config
	Now       time.Time
}

// Run creates six months of demo data that ends at options.Now. It does nothing if db has a user.
func Run(ctx context.Context, db *gorm.DB, options Options) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userCount int64
		if err := tx.Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
			return err
		}

		// Records otherwise get their numbers only when the whole seed commits.
		if err := tx.Exec("SET CONSTRAINTS ALL IMMEDIATE").Error; err != nil {
			return err
		}

		s := &seeder{timeline: timeline{end: options.Now}, ctx: ctx, tx: tx, now: options.Now, random: rand.New(rand.NewPCG(1, 2))}
		if err := s.createCompany(options); err != nil {
			return fmt.Errorf("seed the company: %w", err)
		}

		dependencies := workflow.Dependencies{DB: tx, Now: s.getCurrentTime, Observers: []workflow.Observer{notifier{since: s.now.Add(-notificationHistory)}}}
		s.orders = orders.NewService(dependencies)
		s.collections = collections.NewService(dependencies)
		s.expenses = expenses.NewService(dependencies, storage.NewBucket(options.Config.S3))

		s.planOrderHistory()
		s.planOpenOrders()
		s.planOpenCollections()
		s.planExpenseHistory()
		s.planOpenExpenses()
		s.planAdjustments()
		if err := s.runSteps(); err != nil {
			return err
		}
		return s.markOldNotificationsRead()
	})
}

// pickWorkingTime returns a time from 09:00 to 17:00 on the day that is age days ago.
func (s *seeder) pickWorkingTime(age int) time.Time {
	location := s.admin.Company.Location
	date := calendar.GetDate(s.now, location).AddDate(0, 0, -age)
	return calendar.GetStartOfDay(date, location).Add(9*time.Hour + time.Duration(s.random.IntN(8*60))*time.Minute).UTC()
}

func (s *seeder) getDate(instant time.Time) api.Date {
	return api.Date{Time: calendar.GetDate(instant, s.admin.Company.Location)}
}

func pickItem[T any](s *seeder, items []T) T {
	return items[s.random.IntN(len(items))]
}
