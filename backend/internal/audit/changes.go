package audit

import (
	"fmt"
	"reflect"
	"strings"
)

// Changes collects what an edit changed, for an entry's Summary. It is empty when nothing did.
type Changes []string

// AddValues records "label from before to after" when the values differ.
func (c *Changes) AddValues(label string, before, after any) {
	c.AddLabel(fmt.Sprintf("%s from %v to %v", label, before, after), before, after)
}

// AddLabel records only label when the values differ. It suits secret and unreadable values.
func (c *Changes) AddLabel(label string, before, after any) {
	if !reflect.DeepEqual(before, after) {
		*c = append(*c, label)
	}
}

// JoinText returns the changes as one phrase.
func (c *Changes) JoinText() string {
	return strings.Join(*c, "; ")
}
