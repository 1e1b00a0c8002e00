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

// fieldUpdate adds the words of one document to a field, or removes them.
type fieldUpdate struct {
	slot      slot
	words     []string
	isRemoval bool
}

func (x *Index) applyBatch(changes []model.VerdictChange) {
	x.mutex.Lock()
	defer x.mutex.Unlock()
	var updates []fieldUpdate
	for _, change := range changes {
		if change.Revision <= x.revision {
			continue
		}
		x.revision = change.Revision
		if target, exists := x.slotByID[change.ID]; exists {
			updates = append(updates, x.removeDocument(target))
		}
		if !change.IsRetracted {
			updates = append(updates, x.addDocument(change))
		}
	}

	// The fields share no state, and filling them is most of the server's start time.
	var workers sync.WaitGroup
	workers.Go(func() { applyUpdates(x.grams, updates, extractGrams) })
	workers.Go(func() { applyUpdates(x.stems, updates, extractStems) })
	workers.Go(func() { applyUpdates(x.words, updates, slices.Clone[[]string]) })
	workers.Wait()
}

type fieldWriter[Term comparable] interface {
	add(target slot, terms []Term)
	remove(target slot, terms []Term)
}

func applyUpdates[Term comparable](writer fieldWriter[Term], updates []fieldUpdate, extract func([]string) []Term) {
	for _, update := range updates {
		if update.isRemoval {
			writer.remove(update.slot, extract(update.words))
		} else {
			writer.add(update.slot, extract(update.words))
		}
	}
}

func (x *Index) getRevision() int64 {
	x.mutex.RLock()
	defer x.mutex.RUnlock()
	return x.revision
}

func (x *Index) addDocument(change model.VerdictChange) fieldUpdate {
	words := tokenize(change.ClaimTitle + "\n" + change.ReviewTitle)
	target := x.allocateSlot()
	x.slotByID[change.ID] = target
	x.documents[target] = document{
		id:         change.ID,
		revision:   change.Revision,
		categoryID: change.CategoryID,
		text:       strings.Join(words, " "),
	}
	return fieldUpdate{slot: target, words: words}
}

func (x *Index) removeDocument(target slot) fieldUpdate {
	removed := x.documents[target]
	delete(x.slotByID, removed.id)
	x.documents[target] = document{}
	x.freeSlots = append(x.freeSlots, target)
	return fieldUpdate{slot: target, words: strings.Fields(removed.text), isRemoval: true}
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
