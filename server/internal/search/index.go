// Package search finds published verdicts by text, in an index that each replica keeps in memory.
// docs/search.md describes the ranking and its measurements.
package search

import (
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// Index holds the text of the published, unretracted verdicts. It is safe for concurrent use.
type Index struct {
	mutex     sync.RWMutex
	revision  int64
	documents []document
	slotByID  map[uuid.UUID]slot
	freeSlots []slot

	// Match ranks by stems and grams. Search looks up whole words.
	stems *field[string]
	grams *field[gram]
	words *vocabulary
}

type document struct {
	id         uuid.UUID
	revision   int64
	categoryID string
	// text is the document's words, separated by spaces.
	text string
}

// NewIndex returns an empty index.
func NewIndex() *Index {
	return &Index{
		slotByID: map[uuid.UUID]slot{},
		stems:    newField[string](),
		grams:    newField[gram](),
		words:    newVocabulary(),
	}
}

// Apply adds, replaces and removes documents according to changes, which are ordered by revision.
// It skips the revisions that the index already has, so overlapping batches are harmless.
func (x *Index) Apply(changes []model.VerdictChange) {
	for batch := range slices.Chunk(changes, maxChangesPerLock) {
		x.applyBatch(batch)
	}
}

// maxChangesPerLock bounds how long a query waits during a large import.
const maxChangesPerLock = 100

func (x *Index) applyBatch(changes []model.VerdictChange) {
	x.mutex.Lock()
	defer x.mutex.Unlock()
	for _, change := range changes {
		if change.Revision <= x.revision {
			continue
		}
		x.revision = change.Revision
		x.removeDocument(change.ID)
		if !change.IsRetracted {
			x.addDocument(change)
		}
	}
}

func (x *Index) getRevision() int64 {
	x.mutex.RLock()
	defer x.mutex.RUnlock()
	return x.revision
}

func (x *Index) addDocument(change model.VerdictChange) {
	words := tokenize(change.ClaimTitle + "\n" + change.ReviewTitle)
	target := x.allocateSlot()
	x.slotByID[change.ID] = target
	x.documents[target] = document{
		id:         change.ID,
		revision:   change.Revision,
		categoryID: change.CategoryID,
		text:       strings.Join(words, " "),
	}
	x.stems.add(target, extractStems(words))
	x.grams.add(target, extractGrams(words))
	x.words.add(target, words)
}

func (x *Index) removeDocument(id uuid.UUID) {
	target, exists := x.slotByID[id]
	if !exists {
		return
	}
	words := strings.Fields(x.documents[target].text)
	x.stems.remove(target, extractStems(words))
	x.grams.remove(target, extractGrams(words))
	x.words.remove(target, words)
	delete(x.slotByID, id)
	x.documents[target] = document{}
	x.freeSlots = append(x.freeSlots, target)
}

func (x *Index) allocateSlot() slot {
	if last := len(x.freeSlots) - 1; last >= 0 {
		target := x.freeSlots[last]
		x.freeSlots = x.freeSlots[:last]
		return target
	}
	x.documents = append(x.documents, document{})
	return slot(len(x.documents) - 1)
}
