package apitest

import (
	"sync"
)

// CountConcurrentStatuses calls send requestCount times at once, and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) *Response) map[int]int {
	var mutex sync.Mutex
	var group sync.WaitGroup
	statusCounts := map[int]int{}
	start := make(chan struct{})
	for index := range requestCount {
		group.Go(func() {
			<-start
			status := send(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			statusCounts[status]++
		})
	}
	close(start)
	group.Wait()
	return statusCounts
}
