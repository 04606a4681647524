package seed

import "tillbook/server/api"

type dealerEntry struct {
	name, region string
	// creditLimit is 0 for a dealer without a limit.
	creditLimit int64
}

// The reps take the dealers in turn, starting with the first rep.
var dealerCatalog = []dealerEntry{
	{"Green Valley Agro", "Nashik", 500_000},
	{"Patil Krishi Bhandar", "Sangli", 520_000},
	{"Kisan Seva Kendra", "Ahmednagar", 400_000},
	{"Deccan Farm Supply", "Pune", 600_000},
	{"Sunrise Seeds", "Jalgaon", 450_000},
	{"Godavari Fertilizers", "Nanded", 500_000},
	{"Shree Ganesh Agro Agency", "Nashik", 350_000},
	{"Sahyadri Crop Care", "Satara", 400_000},
	{"राम एग्रो", "Dhule", 300_000},
	{"Krishna Valley Traders", "Kolhapur", 450_000},
	{"Bhoomi Agri Centre", "Malegaon", 300_000},
	{"Mauli Krishi Kendra", "Solapur", 350_000},
	{"Jai Kisan Beej Bhandar", "Nandurbar", 0},
	{"Vidarbha Agro Services", "Akola", 500_000},
	{"Pawar Brothers", "Niphad", 400_000},
	{"Annapurna Agro Mart", "Latur", 350_000},
	{"Tapi Farm Inputs", "Bhusawal", 300_000},
	{"Balaji Seeds and Pesticides", "Beed", 400_000},
	{"Dindori Grape Growers' Co-operative Supply Society", "Dindori", 800_000},
	{"Konkan Bagayat Stores", "Ratnagiri", 300_000},
	{"Sai Samarth Agro", "Shirdi", 350_000},
	{"Harit Kranti Traders", "Baramati", 0},
	{"Om Sai Krishi Seva", "Sinnar", 300_000},
	{"Marathwada Agri Hub", "Jalna", 450_000},
	{"Shivneri Agro Centre", "Junnar", 300_000},
}

type productEntry struct {
	name      string
	unit      api.Unit
	unitPrice string
}

var productCatalog = []productEntry{
	{"Urea 50 kg bag", "bag", "295"},
	{"DAP 50 kg bag", "bag", "1350"},
	{"Zinc sulphate", "kg", "250.50"},
	{"Neem oil", "L", "99.99"},
	{"Humic acid", "L", "440"},
	{"Hybrid maize seed", "kg", "320"},
	{"Muriate of potash 50 kg bag", "bag", "1650"},
	{"Single super phosphate 50 kg bag", "bag", "540"},
	{"NPK 10:26:26 50 kg bag", "bag", "1470"},
	{"NPK 19:19:19 water soluble", "kg", "165"},
	{"Calcium nitrate", "kg", "78.50"},
	{"Magnesium sulphate", "kg", "32"},
	{"Ferrous sulphate", "kg", "41.25"},
	{"Boron 20%", "kg", "385"},
	{"Sulphur 80% WDG", "kg", "148"},
	{"Seaweed extract", "L", "620"},
	{"Vermicompost 40 kg bag", "bag", "360"},
	{"Neem cake 40 kg bag", "bag", "880"},
	{"Gypsum 50 kg bag", "bag", "240"},
	{"Trichoderma viride", "kg", "190"},
	{"Azotobacter culture", "L", "275"},
	{"Mancozeb 75% WP", "kg", "465"},
	{"Copper oxychloride", "kg", "710"},
	{"Imidacloprid 17.8% SL", "L", "1180"},
	{"Pendimethalin 30% EC", "L", "565"},
	{"Silicone spreader", "L", "950"},
	{"Soybean seed 30 kg bag", "bag", "2850"},
	{"Wheat seed 40 kg bag", "bag", "1720"},
	{"Red onion seed", "kg", "1900"},
	{"Chickpea seed 30 kg bag", "bag", "2460"},
}

type vehicleEntry struct {
	registration, model string
	currentKm           int
}

// The reps take the vehicles in order, and the last one is spare.
var vehicleCatalog = []vehicleEntry{
	{"MH 15 AB 1234", "Mahindra Bolero", 42_000},
	{"MH 12 CD 5678", "Maruti Suzuki Swift", 67_400},
	{"MH 15 EF 9012", "Tata Yodha", 18_250},
}
