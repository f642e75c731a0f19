package demo

type product struct {
	description string
	priceCents  int
}

// productsByShape lists the products that each package shape in the footage can represent.
var productsByShape = map[string][]product{
	"can":    {{"Energy drink 16 oz", 349}, {"Yerba mate 16 oz", 379}, {"Cold brew 11 oz", 429}, {"Hard seltzer 24 oz", 399}},
	"bottle": {{"Cola 20 oz", 259}, {"Root beer 20 oz", 249}, {"Protein shake 14 oz", 479}, {"Cola 2 L", 369}},
	"cup":    {{"Coffee 16 oz", 179}, {"Coffee 24 oz", 229}, {"Vanilla latte 20 oz", 329}, {"Hot chocolate 16 oz", 199}},
	"bag": {
		{"Kettle chips 8 oz", 499}, {"Beef jerky 10 oz", 1649}, {"Trail mix 9 oz", 679},
		{"Pistachios 12 oz", 1119}, {"Tortilla chips 9 oz", 569},
	},
	"carton": {
		{"Carton, menthol 100s", 8640}, {"Carton, gold kings", 9299}, {"Carton, value filters", 6450},
		{"Nicotine pouches, 5 cans", 2895}, {"Cigarillos, box of 30", 4299},
	},
	"case": {
		{"Lager 12-pack", 1699}, {"Light beer 18-pack", 2149}, {"IPA 12-pack", 2299}, {"Cola 12-pack", 899},
		{"Hard seltzer 12-pack", 1949}, {"Energy drink 12-pack", 2799},
	},
	"jug": {
		{"Washer fluid 1 gal", 549}, {"Antifreeze 1 gal", 1899}, {"Diesel exhaust fluid 2.5 gal", 2199},
		{"Motor oil 5W-30, 5 qt", 3499}, {"Fuel additive 64 oz", 2449},
	},
}

var fuelGrades = []struct {
	name       string
	priceMills int
}{{"Unleaded", 3499}, {"Plus", 3899}, {"Premium", 4259}, {"Diesel", 3979}}
