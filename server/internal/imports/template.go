package imports

import (
	"tillbook/server/internal/auth"
	"tillbook/server/internal/spreadsheet"
)

var helpColumns = []spreadsheet.Column{
	{Title: "Column", Format: spreadsheet.FormatText, Width: 18},
	{Title: "Required", Format: spreadsheet.FormatText, Width: 11},
	{Title: "Example", Format: spreadsheet.FormatText, Width: 22},
	{Title: "Notes", Format: spreadsheet.FormatText, Width: 106},
}

// BuildDealerTemplate returns an empty dealer file.
func BuildDealerTemplate(principal auth.Principal) (spreadsheet.File, error) {
	return buildTemplate(principal, dealerLayout)
}

// BuildProductTemplate returns an empty price list.
func BuildProductTemplate(principal auth.Principal) (spreadsheet.File, error) {
	return buildTemplate(principal, productLayout)
}

// buildTemplate keeps its examples on a second sheet, so that none is imported by accident.
func buildTemplate(principal auth.Principal, layout layout) (spreadsheet.File, error) {
	if err := principal.RequireAdmin(); err != nil {
		return spreadsheet.File{}, err
	}
	var columns []spreadsheet.Column
	for _, column := range layout.columns {
		columns = append(columns, column.Column)
	}
	return spreadsheet.WriteWorkbook(layout.table+"-template.xlsx", func(writer *spreadsheet.Writer) error {
		writer.AddSheet(layout.sheetName, columns)
		writer.AddSheet("Help", helpColumns)
		for _, column := range layout.columns {
			requirement := "No"
			if column.isRequired {
				requirement = "Yes"
			}
			writer.AddRow(column.Title, requirement, column.example, column.help)
		}
		return nil
	})
}
