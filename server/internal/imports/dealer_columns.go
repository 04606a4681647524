package imports

import (
	"fmt"
	"regexp"
	"unicode/utf8"

	"tillbook/server/internal/spreadsheet"
)

const maxPhoneLength = 30

var (
	dealerNameColumn = &column{
		Column:     spreadsheet.Column{Title: "Name", Format: spreadsheet.FormatText, Width: 36},
		aliases:    []string{"dealer", "dealername", "party", "partyname", "shop", "shopname", "customer", "customername", "नाम", "नाव"},
		isRequired: true,
		help:       "A row with the name and region of an existing dealer updates it. Its empty cells keep what is stored.",
		example:    "Green Valley Agro",
	}
	regionColumn = &column{
		Column:     spreadsheet.Column{Title: "Region", Format: spreadsheet.FormatText, Width: 18},
		aliases:    []string{"area", "territory", "district", "city", "town"},
		isRequired: true,
		help:       "The town or area.",
		example:    "Nashik",
	}
	phoneColumn = &column{
		Column:  spreadsheet.Column{Title: "Phone", Format: spreadsheet.FormatText, Width: 18},
		aliases: []string{"phoneno", "phonenumber", "mobile", "mobileno", "mobilenumber", "contactno", "contactnumber", "telephone"},
		help:    "The number that the Call button dials.",
		example: "+91 55501 10000",
	}
	creditLimitColumn = &column{
		Column:  spreadsheet.Column{Title: "Credit limit", Format: spreadsheet.FormatAmount, Width: 16},
		aliases: []string{"limit", "crlimit"},
		help:    "Leave it empty for a new dealer without a limit.",
		example: "500000",
	}
	repEmailColumn = &column{
		Column:  spreadsheet.Column{Title: "Rep email", Format: spreadsheet.FormatText, Width: 28},
		aliases: []string{"rep", "repsemail", "repemailid", "salesrep", "salesrepemail", "representative", "representativeemail"},
		help:    "The email with which the dealer’s sales representative signs in.",
		example: "name@example.com",
	}
	openingBalanceColumn = &column{
		Column:  spreadsheet.Column{Title: "Opening balance", Format: spreadsheet.FormatAmount, Width: 18},
		aliases: []string{"opening", "openingbal", "opbalance", "opbal"},
		help:    "What the dealer owed before Tillbook; negative for an advance. Importing it again doesn’t add it twice.",
		example: "125000.50",
	}

	dealerLayout = layout{
		table:       "dealers",
		entityType:  "dealer",
		sheetName:   "Dealers",
		uniqueIndex: "dealers_name_region_key",
		columns:     []*column{dealerNameColumn, regionColumn, phoneColumn, creditLimitColumn, repEmailColumn, openingBalanceColumn},
	}
)

var (
	placeholderPattern = regexp.MustCompile(`(?i)^([-–—]+|n\.?/?a\.?|nil|none|null)$`)
	phonePattern       = regexp.MustCompile(`^[\d +()/,;.-]*\d{3}[\d +()/,;.-]*$`)
	// phoneWrapperPattern matches what spreadsheets put around digits: '0253…, ="0253…" and 253….0.
	phoneWrapperPattern = regexp.MustCompile(`^'|^="|"$|\.0$`)
	paddedNumberPattern = regexp.MustCompile(`^[0+][\d -]+$`)
)

// readOptionalText reads a placeholder such as "N/A" as an empty cell.
func readOptionalText(row *sourceRow, column *column) string {
	text := row.readText(column)
	if placeholderPattern.MatchString(text) {
		return ""
	}
	return text
}

func readPhone(row *sourceRow) string {
	text := readOptionalText(row, phoneColumn)
	// A number format can supply the leading zero or plus sign that a stored number lacks.
	if formattedText := row.cellsByColumn[phoneColumn].formattedText; paddedNumberPattern.MatchString(formattedText) {
		text = formattedText
	}
	phone := phoneWrapperPattern.ReplaceAllString(digitReplacer.Replace(text), "")
	switch {
	case text == "":
	case exponentPattern.MatchString(phone):
		row.addCellError(phoneColumn, text, "has lost digits. Format the column as text, and type the number again.")
	case !phonePattern.MatchString(phone):
		row.addCellError(phoneColumn, text, "isn’t a phone number.")
	case utf8.RuneCountInString(phone) > maxPhoneLength:
		row.addCellError(phoneColumn, text, fmt.Sprintf("is longer than %d characters.", maxPhoneLength))
	}
	return phone
}
