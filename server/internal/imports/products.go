package imports

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/database"
	"tillbook/server/internal/money"
	"tillbook/server/internal/search"
	"tillbook/server/internal/spreadsheet"
)

var (
	productNameColumn = &column{
		Column:     spreadsheet.Column{Title: "Name", Format: spreadsheet.FormatText, Width: 36},
		aliases:    []string{"product", "productname", "item", "itemname", "नाम", "नाव"},
		isRequired: true,
		help:       "A row with the name and unit of an existing product updates its price.",
		example:    "Urea 45 kg",
	}
	unitColumn = &column{
		Column:     spreadsheet.Column{Title: "Unit", Format: spreadsheet.FormatText, Width: 10},
		aliases:    []string{"units", "uom", "unitofmeasure"},
		isRequired: true,
		help:       "kg, L or bag.",
		example:    "bag",
	}
	unitPriceColumn = &column{
		Column:     spreadsheet.Column{Title: "Unit price", Format: spreadsheet.FormatAmount, Width: 14},
		aliases:    []string{"price", "rate", "priceperunit", "rateperunit", "priceunit", "unitrate"},
		isRequired: true,
		help:       "The price of one unit, with at most 2 decimal places.",
		example:    "266.50",
	}

	productLayout = layout{
		table:       "products",
		entityType:  "product",
		sheetName:   "Products",
		uniqueIndex: "products_name_unit_key",
		columns:     []*column{productNameColumn, unitColumn, unitPriceColumn},
	}
)

var unitsBySpelling = map[string]api.Unit{
	"kg": api.UnitKg, "kgs": api.UnitKg, "kilo": api.UnitKg, "kilos": api.UnitKg, "kilogram": api.UnitKg, "kilograms": api.UnitKg,
	"किलो": api.UnitKg, "किग्रा": api.UnitKg, "किलोग्राम": api.UnitKg,
	"l": api.UnitL, "lt": api.UnitL, "ltr": api.UnitL, "ltrs": api.UnitL, "lit": api.UnitL,
	"litre": api.UnitL, "litres": api.UnitL, "liter": api.UnitL, "liters": api.UnitL, "लीटर": api.UnitL, "लिटर": api.UnitL,
	"bag": api.UnitBag, "bags": api.UnitBag, "बैग": api.UnitBag, "बॅग": api.UnitBag, "बोरी": api.UnitBag,
}

type productImporter struct {
	amounts     amountParser
	storedByKey map[string]api.Product
	changed     []api.Product
}

func (p *productImporter) loadStored(tx *gorm.DB, shouldLock bool) error {
	if shouldLock {
		// Row locks don't cover the rows that an import on another server instance is about to create.
		if err := database.AcquireLock(tx, "product imports"); err != nil {
			return err
		}
		tx = database.LockRows(tx)
	}
	var stored []api.Product
	if err := tx.Find(&stored).Error; err != nil {
		return fmt.Errorf("load products: %w", err)
	}
	p.storedByKey = indexBy(stored, func(product api.Product) string { return buildKey(product.Name, string(product.Unit)) })
	return nil
}

func (p *productImporter) planRow(row *sourceRow) rowPlan {
	name, unit := row.readText(productNameColumn), readUnit(row)
	unitPrice := p.amounts.readAmount(row, unitPriceColumn, amountRule{limit: money.UnitPriceLimit})
	plan := newRowPlan(row, name, string(unit))
	if row.hasErrors() {
		return plan
	}

	product, isStored := p.storedByKey[plan.key]
	previousPrice := product.UnitPrice.String()
	if !isStored {
		product, previousPrice = api.Product{ID: uuid.New(), Name: name, Unit: unit, Active: true}, ""
	}
	product.UnitPrice = *unitPrice
	plan.id, plan.isNew = product.ID, !isStored
	plan.compareField(api.ImportFieldChangeFieldUnitPrice, previousPrice, unitPrice.String())
	if plan.hasChanges() {
		p.changed = append(p.changed, product)
	}
	return plan
}

func readUnit(row *sourceRow) api.Unit {
	text := row.readText(unitColumn)
	unit, isKnown := unitsBySpelling[strings.TrimSuffix(search.Normalize(text), ".")]
	if text != "" && !isKnown {
		row.addCellError(unitColumn, text, "isn’t known. Use kg, L or bag.")
	}
	return unit
}

func (p *productImporter) savePlanned(tx *gorm.DB) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"unit_price"})}
	if err := tx.Clauses(upsert).CreateInBatches(p.changed, insertBatchSize).Error; err != nil {
		return fmt.Errorf("save products: %w", err)
	}
	return nil
}

func (p *productImporter) clearPlanned() {
	p.changed = nil
}
