package auth

// CountWaitingSessions returns the number of requests in the batch that waits for a connection.
func (s *Service) CountWaitingSessions() int {
	s.sessions.mutex.Lock()
	defer s.sessions.mutex.Unlock()
	if s.sessions.openBatch == nil {
		return 0
	}
	return len(s.sessions.openBatch.sessionIDs)
}
