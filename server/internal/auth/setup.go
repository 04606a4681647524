package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/text/currency"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/optional"
)

var errAlreadySetUp = apperror.Conflict("already_exists", "setup has already been run")

// IsSetupRequired reports whether the installation has no user yet.
func (s *Service) IsSetupRequired(ctx context.Context) (bool, error) {
	var isRequired bool
	if err := s.db.WithContext(ctx).Raw("SELECT NOT EXISTS (SELECT FROM users)").Row().Scan(&isRequired); err != nil {
		return false, fmt.Errorf("check for users: %w", err)
	}
	return isRequired, nil
}

// RunSetup creates the company and its first superadmin, and signs that user in.
func (s *Service) RunSetup(ctx context.Context, request api.SetupRequest) (SignIn, error) {
	isRequired, err := s.IsSetupRequired(ctx)
	if err != nil {
		return SignIn{}, err
	}
	if !isRequired {
		return SignIn{}, errAlreadySetUp
	}

	var fieldErrors apperror.FieldErrors
	name := input.CleanRequiredText(&fieldErrors, "name", request.Name)
	email := input.CleanEmail(&fieldErrors, "email", request.Email)
	validatePassword(&fieldErrors, "password", request.Password)
	company := parseCompany(&fieldErrors, request)
	if err := validateTimeZone(s.db.WithContext(ctx), &fieldErrors, company.TimeZone); err != nil {
		return SignIn{}, err
	}
	if err := fieldErrors.Err(); err != nil {
		return SignIn{}, err
	}
	passwordHash, err := HashPassword(request.Password, s.options.BcryptCost)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Table("company").Create(&company).Error; err != nil {
			return fmt.Errorf("create company: %w", err)
		}
		userID := uuid.New()
		err := tx.Exec("INSERT INTO users (id, name, email, role, password_hash, created_at) VALUES (?, ?, ?, ?, ?, ?)",
			userID, name, email, api.RoleSuperadmin, passwordHash, s.now()).Error
		if err != nil {
			return fmt.Errorf("create superadmin: %w", err)
		}
		signIn, err = s.createSession(ctx, tx, userID)
		return err
	})
	if database.IsUniqueViolation(err, "company_pkey") {
		return SignIn{}, errAlreadySetUp
	}
	return signIn, err
}

func parseCompany(fieldErrors *apperror.FieldErrors, request api.SetupRequest) api.Company {
	company := api.Company{Name: "My company", Currency: "INR", TimeZone: "Asia/Kolkata"}
	optional.Apply(&company.Name, request.CompanyName)
	optional.Apply(&company.Currency, request.Currency)
	optional.Apply(&company.TimeZone, request.TimeZone)

	company.Name = input.CleanRequiredText(fieldErrors, "companyName", company.Name)
	if _, err := currency.ParseISO(company.Currency); err != nil {
		fieldErrors.Add("currency", apperror.FieldInvalid, "currency must be an ISO 4217 code")
	}
	return company
}

// validateTimeZone asks PostgreSQL too, because it dates ledger entries and may lack a name that Go
// knows. Some distributions omit the older names that phones report, such as Asia/Calcutta.
func validateTimeZone(db *gorm.DB, fieldErrors *apperror.FieldErrors, name string) error {
	var isKnownToDatabase bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM pg_timezone_names WHERE name = ?)", name).Row().Scan(&isKnownToDatabase); err != nil {
		return fmt.Errorf("look up time zone %q: %w", name, err)
	}
	if _, err := loadLocation(name); err != nil || !isKnownToDatabase {
		fieldErrors.Add("timeZone", apperror.FieldInvalid, "timeZone must be an IANA time zone name that PostgreSQL knows")
	}
	return nil
}
