package notifications

import (
	"fmt"
	"strings"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/input"
)

var verbsByStatus = map[string]string{
	"submitted":     "submitted",
	"pending":       "recorded",
	"approved":      "approved",
	"confirmed":     "confirmed",
	"rejected":      "rejected",
	"in_production": "started production of",
	"ready":         "finished production of",
	"dispatched":    "dispatched",
	"delivered":     "delivered",
}

// formatDigest lists the first maxDigestLineCount of notifications, and says if there are more.
func formatDigest(principal auth.Principal, notifications []api.Notification) string {
	var text strings.Builder
	fmt.Fprintf(&text, "Hello %s,\n\nYou have unread updates from %s in Tillbook:\n\n", principal.Name, principal.Company.Name)
	for index, notification := range notifications {
		if index == maxDigestLineCount {
			text.WriteString("- Earlier updates are in the app.\n")
			break
		}
		localTime := notification.CreatedAt.In(principal.Company.Location).Format("2 Jan, 15:04")
		fmt.Fprintf(&text, "- %s: %s\n", localTime, describeNotification(notification))
	}
	text.WriteString("\nOpen the app to see them. You can turn this mail off in your profile.\n")
	return text.String()
}

func describeNotification(notification api.Notification) string {
	record := fmt.Sprintf("an expense (%s)", strings.ReplaceAll(notification.Subject, "_", " "))
	if notification.Number != nil {
		record = fmt.Sprintf("%s %s (%s)", notification.EntityType, *notification.Number, notification.Subject)
	}
	description := fmt.Sprintf("%s %s %s", notification.ActorName, verbsByStatus[notification.Status], record)
	if notification.Note != "" {
		description += `: "` + input.CleanText(notification.Note) + `"`
	}
	return description
}
