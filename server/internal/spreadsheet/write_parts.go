package spreadsheet

import (
	"embed"
	"text/template"
)

//go:embed parts/*.xml
var partFiles embed.FS

var partTemplates = template.Must(template.New("").
	Funcs(template.FuncMap{"increment": func(index int) int { return index + 1 }}).
	ParseFS(partFiles, "parts/*.xml"))

// packageParts are what a workbook needs beside its sheets. Each template receives the sheet names.
var packageParts = []struct{ path, templateName string }{
	{"[Content_Types].xml", "content-types.xml"},
	{"_rels/.rels", "package-relationships.xml"},
	{"xl/workbook.xml", "workbook.xml"},
	{"xl/_rels/workbook.xml.rels", "workbook-relationships.xml"},
	{"xl/styles.xml", "styles.xml"},
}

func (w *Writer) writePackageParts() {
	for _, part := range packageParts {
		w.startPart(part.path)
		w.writeTemplate(part.templateName, w.sheetNames)
	}
}

func (w *Writer) startPart(path string) {
	w.keepFirstError(w.output.Flush())
	part, err := w.archive.Create(path)
	w.keepFirstError(err)
	if err == nil {
		w.output.Reset(part)
	}
}

func (w *Writer) writeTemplate(name string, data any) {
	w.keepFirstError(partTemplates.ExecuteTemplate(w.output, name, data))
}

func (w *Writer) keepFirstError(err error) {
	if w.err == nil {
		w.err = err
	}
}
