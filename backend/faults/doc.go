// Package faults breaks the production binary's process, database connections and mail server
// under punch load, and checks that nothing is lost or doubled. Its tests need the build tag
// "faults", which "npm run test:faults" sets.
package faults
