package importer

// pool matches rows that carry no identifier to stored records, each record at most once.
type pool[Key comparable, Record any] struct {
	recordsByKey map[Key][]*Record
	isTaken      map[*Record]bool
}

func newPool[Key comparable, Record any]() pool[Key, Record] {
	return pool[Key, Record]{recordsByKey: map[Key][]*Record{}, isTaken: map[*Record]bool{}}
}

func (p pool[Key, Record]) add(record *Record, keys ...Key) {
	for _, key := range keys {
		p.recordsByKey[key] = append(p.recordsByKey[key], record)
	}
}

// take returns the first record under key that has not been taken under any key, or nil.
func (p pool[Key, Record]) take(key Key) *Record {
	for len(p.recordsByKey[key]) > 0 {
		record := p.recordsByKey[key][0]
		p.recordsByKey[key] = p.recordsByKey[key][1:]
		if !p.isTaken[record] {
			p.isTaken[record] = true
			return record
		}
	}
	return nil
}
