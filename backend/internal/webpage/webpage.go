// Package webpage renders the few pages that open in a browser, in one shared layout.
package webpage

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"github.com/skip2/go-qrcode"
)

//go:embed layout.gohtml
var layoutSource string

// Page is a parsed page.
type Page struct {
	template *template.Template
}

// MustParse parses source, which defines the templates "title", "content" and optionally "style".
// It can draw a QR code with {{template "qrCode" .Text}}.
func MustParse(source string) Page {
	layout := template.Must(template.New("layout").Funcs(template.FuncMap{"encodeQR": encodeQR}).Parse(layoutSource))
	return Page{template: template.Must(layout.Parse(source))}
}

// Render returns the page's HTML, with every value of data escaped.
func (p Page) Render(data any) (*bytes.Buffer, error) {
	var html bytes.Buffer
	if err := p.template.Execute(&html, data); err != nil {
		return nil, fmt.Errorf("render page: %w", err)
	}
	return &html, nil
}

// qrImage is a QR code as an SVG path, which prints sharply at any size.
type qrImage struct {
	ModuleCount int
	Path        string
}

func encodeQR(text string) (qrImage, error) {
	code, err := qrcode.New(text, qrcode.Medium)
	if err != nil {
		return qrImage{}, fmt.Errorf("encode QR code of %d bytes: %w", len(text), err)
	}
	modules := code.Bitmap()
	var path strings.Builder
	for y, row := range modules {
		for x, isDark := range row {
			if isDark {
				fmt.Fprintf(&path, "M%d %dh1v1h-1z", x, y)
			}
		}
	}
	return qrImage{ModuleCount: len(modules), Path: path.String()}, nil
}
