package imports

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/input"
	"tillbook/server/internal/money"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
)

// dealer is the columns of dealers that an import writes.
type dealer struct {
	ID                              uuid.UUID
	Name, SearchName, Region, Phone string
	CreditLimit                     *decimal.Decimal
	RepID                           *uuid.UUID
}

type user struct {
	ID          uuid.UUID
	Name, Email string
	Role        api.Role
	Active      bool
}

// openingBalance is the sum of a dealer's adjustments of that kind, and the date of the first.
type openingBalance struct {
	DealerID    uuid.UUID
	Amount      decimal.Decimal
	EffectiveOn time.Time
}

type dealerImporter struct {
	principal auth.Principal
	amounts   amountParser
	now       time.Time

	storedByKey       map[string]dealer
	usersByEmail      map[string]user
	usersByID         map[uuid.UUID]user
	openingByDealerID map[uuid.UUID]openingBalance

	changed     []dealer
	adjustments []balances.Adjustment
}

func (d *dealerImporter) loadStored(tx *gorm.DB, shouldLock bool) error {
	if shouldLock {
		if err := dealers.LockWrites(tx); err != nil {
			return err
		}
	}
	var storedDealers []dealer
	if err := tx.Find(&storedDealers).Error; err != nil {
		return fmt.Errorf("load dealers: %w", err)
	}
	var users []user
	if err := tx.Find(&users).Error; err != nil {
		return fmt.Errorf("load users: %w", err)
	}
	var openings []openingBalance
	err := tx.Table("adjustments").Where("kind = ?", api.AdjustmentKindOpeningBalance).Group("dealer_id").
		Select("dealer_id, sum(amount) AS amount, min(effective_on) AS effective_on").Scan(&openings).Error
	if err != nil {
		return fmt.Errorf("load opening balances: %w", err)
	}

	d.storedByKey = indexBy(storedDealers, func(stored dealer) string { return buildKey(stored.Name, stored.Region) })
	d.usersByEmail = indexBy(users, func(stored user) string { return stored.Email })
	d.usersByID = indexBy(users, func(stored user) uuid.UUID { return stored.ID })
	d.openingByDealerID = indexBy(openings, func(stored openingBalance) uuid.UUID { return stored.DealerID })
	return nil
}

// planRow keeps the stored value wherever the file has no column or an empty cell.
func (d *dealerImporter) planRow(row *sourceRow) rowPlan {
	name, region := row.readText(dealerNameColumn), row.readText(regionColumn)
	plan := newRowPlan(row, name, region)
	before, isStored := d.storedByKey[plan.key]
	if !isStored {
		before = dealer{ID: uuid.New(), Name: name, SearchName: search.Normalize(name), Region: region}
	}
	plan.id, plan.isNew = before.ID, !isStored

	after := before
	if phone := readPhone(row); phone != "" {
		plan.compareField(api.ImportFieldChangeFieldPhone, before.Phone, phone)
		after.Phone = phone
	}
	if creditLimit := d.amounts.readAmount(row, creditLimitColumn, amountRule{limit: money.AmountLimit}); creditLimit != nil {
		plan.compareField(api.ImportFieldChangeFieldCreditLimit, formatAmount(before.CreditLimit), formatAmount(creditLimit))
		after.CreditLimit = creditLimit
	}
	if rep := d.readRep(row, before); rep != nil {
		plan.compareField(api.ImportFieldChangeFieldRep, d.usersByID[optional.GetValue(before.RepID)].Email, rep.Email)
		after.RepID = &rep.ID
	}
	d.planOpeningBalance(row, &plan, before.ID)

	if plan.hasChanges() {
		d.changed = append(d.changed, after)
	}
	return plan
}

// readRep lets a disabled rep stay with a dealer that already has them.
func (d *dealerImporter) readRep(row *sourceRow, stored dealer) *user {
	text := readOptionalText(row, repEmailColumn)
	rep, isKnown := d.usersByEmail[input.NormalizeEmail(text)]
	switch {
	case text == "":
	case !isKnown:
		row.addCellError(repEmailColumn, text, "isn’t the email of any user. Correct it, or add the rep under Users first.")
	case !optional.IsChanged(stored.RepID, &rep.ID):
	case rep.Role != api.RoleRep:
		row.addCellError(repEmailColumn, text, "belongs to "+rep.Name+", who isn’t a sales representative.")
	case !rep.Active:
		row.addCellError(repEmailColumn, text, "belongs to "+rep.Name+", whose account is disabled.")
	default:
		return &rep
	}
	return nil
}

// planOpeningBalance adds the difference between the file's amount and the stored one, since an adjustment is never edited.
func (d *dealerImporter) planOpeningBalance(row *sourceRow, plan *rowPlan, dealerID uuid.UUID) {
	amount := d.amounts.readAmount(row, openingBalanceColumn, amountRule{limit: money.AmountLimit, isBalance: true})
	stored, isStored := d.openingByDealerID[dealerID]
	if amount == nil || amount.Equal(stored.Amount) {
		return
	}
	adjustment := balances.Adjustment{
		ID: uuid.New(), DealerID: dealerID, Kind: api.AdjustmentKindOpeningBalance, Amount: amount.Sub(stored.Amount),
		EffectiveOn: calendar.GetDate(d.now, d.principal.Company.Location), Reason: "Imported from a spreadsheet",
		CreatedBy: d.principal.UserID, CreatedAt: d.now,
	}
	previousAmount := ""
	if isStored {
		previousAmount = stored.Amount.String()
		adjustment.EffectiveOn = stored.EffectiveOn
		adjustment.Reason = fmt.Sprintf("Changed from %s to %s by an import", stored.Amount.StringFixed(2), amount.StringFixed(2))
	}
	if adjustment.Amount.Abs().GreaterThan(money.AmountLimit.Max) {
		row.addCellError(openingBalanceColumn, amount.String(), "differs from the stored one by more than an adjustment can hold.")
	}
	plan.compareField(api.ImportFieldChangeFieldOpeningBalance, previousAmount, amount.String())
	d.adjustments = append(d.adjustments, adjustment)
}

func (d *dealerImporter) savePlanned(tx *gorm.DB) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"phone", "credit_limit", "rep_id"})}
	if err := tx.Clauses(upsert).CreateInBatches(d.changed, insertBatchSize).Error; err != nil {
		return fmt.Errorf("save dealers: %w", err)
	}
	if err := tx.CreateInBatches(d.adjustments, insertBatchSize).Error; err != nil {
		return fmt.Errorf("save opening balances: %w", err)
	}
	return nil
}

func (d *dealerImporter) clearPlanned() {
	d.changed, d.adjustments = nil, nil
}
