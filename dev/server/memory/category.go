package memory

import (
	"context"

	"lakmus/server/internal/model"
)

// ListCategories returns the rows that the migrations insert; the contract suite keeps the two in agreement.
func (reader) ListCategories(context.Context) ([]model.Category, error) {
	return []model.Category{
		{ID: "health", NameEn: "Health", NamePl: "Zdrowie", Sort: 1},
		{ID: "politics", NameEn: "Politics", NamePl: "Polityka", Sort: 2},
		{ID: "economy", NameEn: "Economy", NamePl: "Gospodarka", Sort: 3},
		{ID: "science", NameEn: "Science", NamePl: "Nauka", Sort: 4},
		{ID: "climate", NameEn: "Climate", NamePl: "Klimat", Sort: 5},
		{ID: "security", NameEn: "Security", NamePl: "Bezpieczeństwo", Sort: 6},
		{ID: "society", NameEn: "Society", NamePl: "Społeczeństwo", Sort: 7},
		{ID: "other", NameEn: "Other", NamePl: "Inne", Sort: 8},
	}, nil
}
