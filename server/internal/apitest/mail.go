package apitest

import (
	"sync"

	"tillbook/server/dev/standins"
)

// inbox holds the mails that the SMTP stand-in received.
type inbox struct {
	mutex sync.Mutex
	mails []standins.Mail
}

func (i *inbox) add(mail standins.Mail) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.mails = append(i.mails, mail)
}
