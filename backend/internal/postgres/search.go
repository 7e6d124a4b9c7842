package postgres

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern that matches the words of query in order, with its
// wildcards taken literally. A blank query matches everything.
func BuildSearchPattern(query string) string {
	return "%" + strings.Join(strings.Fields(likeEscaper.Replace(query)), "%") + "%"
}
