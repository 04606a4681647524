<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">
  <bookViews><workbookView/></bookViews>
  <sheets>
    {{- range $index, $name := .}}
    <sheet name="{{html $name}}" sheetId="{{increment $index}}" r:id="rId{{increment $index}}"/>
    {{- end}}
  </sheets>
  <definedNames>
    {{- range $index, $name := .}}
    <definedName name="_xlnm.Print_Titles" localSheetId="{{$index}}">'{{html $name}}'!$1:$1</definedName>
    {{- end}}
  </definedNames>
</workbook>
