package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"fmt"
	"path"
	"slices"
	"strings"

	"golang.org/x/net/html/charset"
)

// relationship links one part of a workbook's archive to another.
type relationship struct {
	ID     string `xml:"Id,attr"`
	Type   string `xml:"Type,attr"`
	Target string `xml:"Target,attr"`
}

// findSheetPath returns the path in archive of the part that holds sheetName.
func findSheetPath(archive *zip.Reader, sheetName string) (string, error) {
	workbookPath, err := findRelatedPath(archive, "", func(link relationship) bool { return path.Base(link.Type) == "officeDocument" })
	if err != nil {
		return "", err
	}
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	if err := unmarshalPart(archive, workbookPath, &workbook); err != nil {
		return "", err
	}
	for _, sheet := range workbook.Sheets {
		if sheet.Name == sheetName {
			return findRelatedPath(archive, workbookPath, func(link relationship) bool { return link.ID == sheet.RelationshipID })
		}
	}
	return "", fmt.Errorf("%s lists no sheet %q", workbookPath, sheetName)
}

// findRelatedPath follows the first matching relationship of the part at sourcePath, or of the archive if that is empty.
func findRelatedPath(archive *zip.Reader, sourcePath string, isMatch func(relationship) bool) (string, error) {
	directory, fileName := path.Split(sourcePath)
	relationshipsPath := directory + "_rels/" + fileName + ".rels"
	var content struct {
		Relationships []relationship `xml:"Relationship"`
	}
	if err := unmarshalPart(archive, relationshipsPath, &content); err != nil {
		return "", err
	}
	index := slices.IndexFunc(content.Relationships, isMatch)
	if index < 0 {
		return "", fmt.Errorf("%s has no matching relationship", relationshipsPath)
	}
	target, isAbsolute := strings.CutPrefix(content.Relationships[index].Target, "/")
	if isAbsolute {
		return target, nil
	}
	return path.Join(directory, target), nil
}

func unmarshalPart(archive *zip.Reader, partPath string, target any) error {
	return readPart(archive, partPath, func(decoder *xml.Decoder) error { return decoder.Decode(target) })
}

func readPart(archive *zip.Reader, partPath string, decode func(*xml.Decoder) error) error {
	part, err := archive.Open(partPath)
	if err != nil {
		return err
	}
	defer part.Close()
	decoder := xml.NewDecoder(part)
	decoder.CharsetReader = charset.NewReaderLabel
	return decode(decoder)
}
