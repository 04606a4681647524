package imports

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/unicode/norm"

	"tillbook/server/internal/money"
)

var (
	// digitGroupsPattern matches digits that are ungrouped, in threes (125,000) or in the Indian way (1,25,000).
	digitGroupsPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$`)
	numberPattern      = regexp.MustCompile(`^[\d.,' ]*\d[\d.,' ]*$`)
	exponentPattern    = regexp.MustCompile(`(?i)^-?\d+([.,]\d+)?e[+-]?\d+$`)
	// noBalancePattern matches the dash that the accounting format shows for 0.
	noBalancePattern = regexp.MustCompile(`^\p{Sc}? ?[-–—]$`)
	// ledgerSidePattern matches the debit or credit mark that accounting software puts after a balance.
	ledgerSidePattern = regexp.MustCompile(`(?i)\s*(dr|cr)\.?$`)
	// otherFormatPattern matches a date, a time, a percentage or a truth value, all of which a workbook stores as numbers.
	otherFormatPattern = regexp.MustCompile(`(?i)\d[-/:]\d|\d\.\d+\.\d|%|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|true|false`)

	digitReplacer = strings.NewReplacer(
		"०", "0", "१", "1", "२", "2", "३", "3", "४", "4", "५", "5", "६", "6", "७", "7", "८", "8", "९", "9", "−", "-", "–", "-", "’", "'")
	groupSeparatorReplacer = strings.NewReplacer(" ", ",", "'", ",")
)

// amountParser reads amounts as people type them, in one currency.
type amountParser struct {
	currencyCode  string
	symbolRemover *strings.Replacer
}

// amountRule is what a column's amounts may be.
type amountRule struct {
	limit money.Limit
	// isBalance admits a negative amount, and "Dr" or "Cr" after it.
	isBalance bool
}

func newAmountParser(currencyCode string) amountParser {
	symbols := []string{"/-", currencyCode}
	if unit, err := currency.ParseISO(currencyCode); err == nil {
		symbols = append(symbols, fmt.Sprint(currency.Symbol(unit)), fmt.Sprint(currency.NarrowSymbol(unit)))
	}
	if currencyCode == "INR" {
		symbols = append(symbols, "rs.", "rs", "रु.", "रु", "रू.", "रू")
	}
	var replacements []string
	for _, symbol := range symbols {
		// A mark in place of the symbol keeps the digits on its two sides apart.
		replacements = append(replacements, strings.ToLower(symbol), "¤")
	}
	return amountParser{currencyCode: currencyCode, symbolRemover: strings.NewReplacer(replacements...)}
}

// readAmount returns nil if the cell is empty or has an error.
func (p amountParser) readAmount(row *sourceRow, column *column, rule amountRule) *decimal.Decimal {
	text := row.readText(column)
	if text == "" || (rule.isBalance && noBalancePattern.MatchString(text)) {
		return nil
	}
	formattedText := row.cellsByColumn[column].formattedText
	if otherFormatPattern.MatchString(formattedText) {
		row.addCellError(column, formattedText, "isn’t an amount. Format the cell as a number, and check its value.")
		return nil
	}
	// Accounting software can show the side through the number format, and store either side as negative.
	if side := ledgerSidePattern.FindString(formattedText); rule.isBalance && side != "" {
		if !strings.Contains(formattedText, "-") {
			text = strings.TrimPrefix(text, "-")
		}
		text += side
	}

	amount, problem := p.parse(text, rule)
	if problem == "" && rule.isBalance && row.hasCreditMarkCell && amount.IsPositive() && !ledgerSidePattern.MatchString(text) {
		problem = "may be an advance, since this row has “Cr” in another column. Write an advance with a minus sign, and remove that column."
	}
	if problem != "" {
		row.addCellError(column, text, problem)
		return nil
	}
	return &amount
}

// parse returns the amount in text, or else the end of a sentence that says what is wrong with it.
func (p amountParser) parse(text string, rule amountRule) (amount decimal.Decimal, problem string) {
	text = strings.ToLower(digitReplacer.Replace(norm.NFKC.String(text)))
	if exponentPattern.MatchString(text) {
		return amount, "is in scientific notation, so digits may be lost. Write it in full."
	}
	side := ""
	if rule.isBalance {
		side = ledgerSidePattern.FindString(text)
	}
	number, hasMinus := removeSign(p.symbolRemover.Replace(strings.TrimSuffix(text, side)))
	switch {
	case !numberPattern.MatchString(number):
		return amount, fmt.Sprintf("isn’t an amount in %s. Write only the number, such as 1250.50.", p.currencyCode)
	case hasMinus && side != "":
		return amount, "has both a minus sign and Dr or Cr. Use one of them."
	}

	if amount, problem = parseNumber(number, rule.limit); problem != "" {
		return amount, problem
	}
	if hasMinus && !rule.isBalance && !amount.IsZero() {
		return amount, "can’t be negative."
	}
	if hasMinus || strings.Contains(side, "cr") {
		amount = amount.Neg()
	}
	return amount, ""
}

// removeSign strips the currency marks around text, and a minus sign or the parentheses that stand for one.
func removeSign(text string) (number string, isNegative bool) {
	const padding = "¤ "
	text = strings.Trim(text, padding)
	switch {
	case strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")"):
		return strings.Trim(text[1:len(text)-1], padding), true
	case strings.HasPrefix(text, "-"):
		return strings.Trim(text[1:], padding), true
	case strings.HasSuffix(text, "-"):
		return strings.Trim(text[:len(text)-1], padding), true
	default:
		return strings.Trim(strings.TrimPrefix(text, "+"), padding), false
	}
}

func parseNumber(number string, limit money.Limit) (amount decimal.Decimal, problem string) {
	whole, fraction, _ := strings.Cut(groupSeparatorReplacer.Replace(number), ".")
	isWellFormed := digitGroupsPattern.MatchString(whole) && !strings.ContainsAny(fraction, ".,")
	switch {
	case !isWellFormed && strings.Contains(number, ","):
		return amount, "has a comma that doesn’t separate thousands. Use a point for decimals, such as 1250.50."
	case !isWellFormed:
		return amount, "has a point or a space in an unclear position. Write it as in 1250.50."
	case len(fraction) == 3 && len(whole) <= 3 && strings.Trim(whole, "0") != "":
		return amount, "could have a point for thousands or for decimals. Write it with at most 2 decimal places."
	case len(strings.TrimRight(fraction, "0")) > int(limit.Places):
		return amount, fmt.Sprintf("has more than %d decimal places. Round it in the file.", limit.Places)
	}
	amount = decimal.RequireFromString("0" + strings.ReplaceAll(whole, ",", "") + "." + fraction + "0").Truncate(limit.Places)
	if amount.GreaterThan(limit.Max) {
		return amount, fmt.Sprintf("is above the limit of %s.", limit.Max)
	}
	return amount, ""
}
