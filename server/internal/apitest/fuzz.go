package apitest

import (
	"math/rand/v2"
	"testing"
)

const mutationsPerSeed = 100

// AddSeeds adds each seed to the corpus of a string fuzz target, with a fixed series of mutations of it.
// A plain "go test" so makes a short, repeatable fuzzing run.
func AddSeeds(f *testing.F, seeds ...string) {
	fragments := []string{"", "\x00", "\xff", `"`, `\`, "%", "-", ".", ",", "0", "e9", "999999", "{", "[", "&", "=", " ", "\n", "क"}
	random := rand.New(rand.NewPCG(1, 1))
	for _, seed := range seeds {
		f.Add(seed)
		for range mutationsPerSeed {
			start := random.IntN(len(seed) + 1)
			end := min(start+random.IntN(3), len(seed))
			f.Add(seed[:start] + fragments[random.IntN(len(fragments))] + seed[end:])
		}
	}
}
