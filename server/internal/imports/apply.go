package imports

import "gorm.io/gorm"

// maxPlannedRows is the number of rows whose changes are held in memory before they are saved.
const maxPlannedRows = 1000

// applyTable plans the rows of table as it reads them, and saves them in tx unless isDryRun is set.
// If it was to save and a row has an error, it returns the report together with errInvalidRows.
func applyTable(tx *gorm.DB, table table, target importer, isDryRun bool) (*report, error) {
	if err := target.loadStored(tx, !isDryRun); err != nil {
		return nil, err
	}

	outcome := newReport(table.header.listIgnoredHeadings())
	flushPlanned := func() error {
		defer target.clearPlanned()
		if isDryRun || outcome.hasErrors() {
			return nil
		}
		return target.savePlanned(tx)
	}
	rowCount := 0
	err := table.forEachRow(func(row *sourceRow) error {
		var plan rowPlan
		if !row.hasErrors() {
			plan = target.planRow(row)
		}
		outcome.addRow(row, plan)
		if rowCount++; rowCount%maxPlannedRows == 0 {
			return flushPlanned()
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	if !isDryRun && outcome.hasErrors() {
		return outcome, errInvalidRows
	}
	return outcome, flushPlanned()
}
