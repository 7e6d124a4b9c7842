package auth

import (
	"net/netip"
	"time"

	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const longestRateLimitWindow = 24 * time.Hour

type codeRateLimit struct {
	maxCodes int
	window   time.Duration
	// isPerNetwork counts only the codes that the client's network requested.
	isPerNetwork bool
	userMessage  string
}

// codeRateLimits bound the mail that one address receives and the guesses made against it. One
// network cannot reach the overall limit, so a stranger there cannot block the address elsewhere.
var codeRateLimits = []codeRateLimit{
	{
		maxCodes: 30, window: longestRateLimitWindow,
		userMessage: "Too many codes requested today. Use the latest one, or try again tomorrow.",
	},
	{
		maxCodes: 10, window: longestRateLimitWindow, isPerNetwork: true,
		userMessage: "Too many codes requested from this network today. Use the latest one, or switch between Wi-Fi and mobile data.",
	},
	{
		maxCodes: 5, window: 15 * time.Minute, isPerNetwork: true,
		userMessage: "Too many codes requested. Use the latest one, or try again in 15 minutes.",
	},
}

// checkCodeRateLimits takes an address's unused codes, newest first.
func checkCodeRateLimits(unusedCodes []postgres.ListUnusedSignInCodesRow, clientNetwork netip.Prefix, now time.Time) error {
	for _, limit := range codeRateLimits {
		var requestTimes []time.Time
		for _, code := range unusedCodes {
			if !limit.isPerNetwork || code.ClientNetwork == clientNetwork {
				requestTimes = append(requestTimes, code.CreatedAt)
			}
		}
		if len(requestTimes) < limit.maxCodes {
			continue
		}
		if delay := requestTimes[limit.maxCodes-1].Add(limit.window).Sub(now); delay > 0 {
			return problem.New(problem.RateLimited, "tooManyCodes", limit.userMessage,
				"email has reached the limit of %d unused codes in %s", limit.maxCodes, limit.window).WithRetryAfter(delay)
		}
	}
	return nil
}
