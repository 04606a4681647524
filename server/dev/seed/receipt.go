package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"strings"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomonobold"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"tillbook/server/api"
)

const (
	receiptColumnCount = 36
	receiptFontSize    = 26
	receiptLineHeight  = 46
	receiptMargin      = 48
)

var merchantsByCategory = map[api.ExpenseCategory]string{
	"travel":              "HIGHWAY FUEL POINT",
	"lodging":             "HOTEL TAPI RESIDENCY",
	"vehicle_maintenance": "SHREE AUTO GARAGE",
}

// drawReceipt returns a JPEG of a printed bill for expense, lying on a desk.
func drawReceipt(expense api.ExpenseInput) ([]byte, error) {
	typeface, err := opentype.Parse(gomonobold.TTF)
	if err != nil {
		return nil, err
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: receiptFontSize, DPI: 72})
	if err != nil {
		return nil, err
	}

	lines := listReceiptLines(expense)
	textWidth := font.MeasureString(face, strings.Repeat("-", receiptColumnCount)).Ceil()
	canvas := image.NewRGBA(image.Rect(0, 0, textWidth+4*receiptMargin, len(lines)*receiptLineHeight+4*receiptMargin))
	desk, paper, ink := color.RGBA{112, 88, 66, 255}, color.RGBA{250, 248, 240, 255}, color.RGBA{52, 54, 66, 255}
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(desk), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds().Inset(receiptMargin), image.NewUniform(paper), image.Point{}, draw.Src)

	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(ink), Face: face}
	for index, line := range lines {
		// Every line is centred; the full-width ones are thereby justified.
		left := (canvas.Bounds().Dx() - drawer.MeasureString(line).Ceil()) / 2
		drawer.Dot = fixed.P(left, 2*receiptMargin+receiptFontSize+index*receiptLineHeight)
		drawer.DrawString(line)
	}

	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, canvas, nil)
	return encoded.Bytes(), err
}

func listReceiptLines(expense api.ExpenseInput) []string {
	rule := strings.Repeat("-", receiptColumnCount)
	formatRow := func(label, value string) string {
		return fmt.Sprintf("%s%*s", label, receiptColumnCount-len(label), value)
	}
	amount := "Rs " + expense.Amount.StringFixed(2)
	return []string{
		merchantsByCategory[expense.Category], "Agra Road, Maharashtra", "", "CASH MEMO", rule,
		formatRow("Bill no.", fmt.Sprint(1000+expense.SpentOn.YearDay())),
		formatRow("Date", expense.SpentOn.Format("02/01/2006")),
		rule, "", *expense.Description, "", rule,
		formatRow("TOTAL", amount), formatRow("Paid in cash", amount),
		rule, "", "Thank you. Visit again.",
	}
}
