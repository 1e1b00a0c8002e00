// Package seed loads the test logins and the sample data of dev/seed. It goes through the use cases,
// so the samples obey every rule that real data does.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"time"

	"gocloud.dev/blob"

	"lakmus/server/internal/model"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/store"
)

// Seeder writes the contents of Files to Store and Bucket.
type Seeder struct {
	Files                fs.FS
	Store                store.Store
	Bucket               *blob.Bucket
	TicketEncryptionKeys [][]byte
}

// CreateLogins creates the test logins that do not exist yet, and returns the profile of each role.
func (s Seeder) CreateLogins(ctx context.Context) (map[model.Role]model.StaffProfile, error) {
	logins, err := readList[model.NewStaffUser](s.Files, "logins.json")
	if err != nil {
		return nil, err
	}
	users, err := s.Store.ListStaffUsers(ctx)
	if err != nil {
		return nil, err
	}
	team := staff.Service{Store: s.Store, Now: time.Now}
	profiles := map[model.Role]model.StaffProfile{}
	for _, login := range logins {
		// Addresses are not stored, so the display name identifies an existing login.
		index := slices.IndexFunc(users, func(user model.StaffUser) bool { return user.DisplayName == login.DisplayName })
		if index >= 0 {
			profiles[login.Role] = users[index].StaffProfile
			continue
		}
		user, err := team.CreateUser(ctx, login)
		if err != nil {
			return nil, fmt.Errorf("create test login %s: %w", login.Email, err)
		}
		profiles[login.Role] = user.StaffProfile
	}
	return profiles, nil
}

// readList decodes the JSON array of each file, and returns the elements of all.
func readList[Element any](files fs.FS, names ...string) ([]Element, error) {
	var list []Element
	for _, name := range names {
		content, err := fs.ReadFile(files, name)
		if err != nil {
			return nil, fmt.Errorf("read seed file: %w", err)
		}
		var elements []Element
		if err := json.Unmarshal(content, &elements); err != nil {
			return nil, fmt.Errorf("decode %s: %w", name, err)
		}
		list = append(list, elements...)
	}
	return list, nil
}
