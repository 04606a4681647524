<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
  <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
  <sheetViews>
    <sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>
  </sheetViews>
  <cols>
    {{- range $index, $column := .}}
    <col min="{{increment $index}}" max="{{increment $index}}" width="{{.Width}}" style="{{.Format}}" customWidth="1"/>
    {{- end}}
  </cols>
  <sheetData>
