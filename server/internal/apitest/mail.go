package apitest

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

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

// CreateEmail returns an address that no other test uses, since tests may share a mail server.
func CreateEmail() string {
	return uuid.NewString() + "@example.com"
}

// WaitForMails returns the mails to recipient, oldest first, once there are at least mailCount.
func (s *Server) WaitForMails(recipient string, mailCount int) []standins.Mail {
	s.t.Helper()
	var mails []standins.Mail
	WaitUntil(s.t, "mail reaches "+recipient, func() bool {
		mails = s.ListMails(recipient)
		return len(mails) >= mailCount
	})
	return mails
}

// ListMails returns the mails to recipient, oldest first. With SMTP_HOST set, it reads them from Mailpit.
func (s *Server) ListMails(recipient string) []standins.Mail {
	s.t.Helper()
	if os.Getenv("SMTP_HOST") != "" {
		return s.listMailpitMails(recipient)
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.inbox.mails), func(mail standins.Mail) bool { return mail.Recipient != recipient })
}

func (s *Server) listMailpitMails(recipient string) []standins.Mail {
	s.t.Helper()
	var found struct{ Messages []struct{ ID string } }
	s.readMailpit("/search?query="+url.QueryEscape("to:"+recipient), &found)
	var mails []standins.Mail
	for _, message := range slices.Backward(found.Messages) {
		mail := standins.Mail{Recipient: recipient}
		s.readMailpit("/message/"+message.ID, &mail)
		mails = append(mails, mail)
	}
	return mails
}

func (s *Server) readMailpit(path string, target any) {
	s.t.Helper()
	mailpitURL := cmp.Or(os.Getenv("MAILPIT_URL"), "http://127.0.0.1:8025")
	request, err := http.NewRequestWithContext(s.t.Context(), http.MethodGet, mailpitURL+"/api/v1"+path, nil)
	require.NoError(s.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	require.NoError(s.t, json.NewDecoder(response.Body).Decode(target))
}
