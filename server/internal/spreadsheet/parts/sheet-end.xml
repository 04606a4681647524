  </sheetData>
  <pageMargins left="0.4" right="0.4" top="0.5" bottom="0.6" header="0.3" footer="0.3"/>
  {{- /* Paper size 9 is A4. */}}
  <pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>
  <headerFooter><oddFooter>&amp;L&amp;A&amp;RPage &amp;P of &amp;N</oddFooter></headerFooter>
</worksheet>
