package imports_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/internal/apitest"
)

var nonDigitPattern = regexp.MustCompile(`\D`)

func getSignificantDigits(text string) string {
	return strings.Trim(nonDigitPattern.ReplaceAllString(text, ""), "0")
}

func FuzzAcceptedAmountKeepsItsDigits(f *testing.F) {
	server := apitest.StartServer(f)
	apitest.AddSeeds(f, "Rs. 1,25,789.50/-", "(4,321.25)", "987.6 Cr")

	f.Fuzz(func(t *testing.T, text string) {
		cell := `"` + strings.ReplaceAll(text, `"`, `""`) + `"`

		result := previewFile(server.Superadmin.WithTest(t), "dealers", joinLines("Name,Region,Opening balance", "A,Pune,"+cell))

		for _, dealer := range result.Created {
			for _, field := range dealer.Fields {
				assert.Contains(t, getSignificantDigits(field.After), getSignificantDigits(text))
			}
		}
	})
}

func FuzzCSVGivesRowsOrErrors(f *testing.F) {
	server := apitest.StartServer(f)
	apitest.AddSeeds(f, "Prices\r\nName;Unit;Price\r\n\"Urea; fine\";bag;266.50\r\nDAP;KG;1350\r\n", productHeader+"\nNeem,L,\"1,250\"\n")

	f.Fuzz(func(t *testing.T, content string) {
		result := previewFile(server.Superadmin.WithTest(t), "products", []byte(content))

		assert.NotEmpty(t, describeRows(result))
	})
}
