export const FLYCATCHERS_TO_PIPITS = `
Rose-throated Becard|Pachyramphus aglaiae|RTBE
Northern Beardless-Tyrannulet|Camptostoma imberbe|NOBT
Caribbean Elaenia|Elaenia martinica|CAEL
Dusky-capped Flycatcher|Myiarchus tuberculifer|DCFL
*Ash-throated Flycatcher|Myiarchus cinerascens|ATFL
*Great Crested Flycatcher|Myiarchus crinitus|GCFL
Brown-crested Flycatcher|Myiarchus tyrannulus|BCFL
La Sagra's Flycatcher|Myiarchus sagrae|LSFL
Puerto Rican Flycatcher|Myiarchus antillarum|PRFL
Great Kiskadee|Pitangus sulphuratus|GKIS
Sulphur-bellied Flycatcher|Myiodynastes luteiventris|SBFL
Tropical Kingbird|Tyrannus melancholicus|TRKI
Couch's Kingbird|Tyrannus couchii|COKI
Cassin's Kingbird|Tyrannus vociferans|CAKI
Thick-billed Kingbird|Tyrannus crassirostris|TBKI
*Western Kingbird|Tyrannus verticalis|WEKI
*Eastern Kingbird|Tyrannus tyrannus|EAKI
Gray Kingbird|Tyrannus dominicensis|GRAK
Loggerhead Kingbird|Tyrannus caudifasciatus|LOKI
Scissor-tailed Flycatcher|Tyrannus forficatus|STFL
Fork-tailed Flycatcher|Tyrannus savana|FTFL
Olive-sided Flycatcher|Contopus cooperi|OSFL
Greater Pewee|Contopus pertinax|GRPE|Coues's Flycatcher
*Western Wood-Pewee|Contopus sordidulus|WEWP
*Eastern Wood-Pewee|Contopus virens|EAWP
Lesser Antillean Pewee|Contopus latirostris|LAPE
Yellow-bellied Flycatcher|Empidonax flaviventris|YBFL
Acadian Flycatcher|Empidonax virescens|ACFL
Alder Flycatcher|Empidonax alnorum|ALFL|Traill's Flycatcher
Willow Flycatcher|Empidonax traillii|WIFL|Traill's Flycatcher
Least Flycatcher|Empidonax minimus|LEFL
Hammond's Flycatcher|Empidonax hammondii|HAFL
Gray Flycatcher|Empidonax wrightii|GRFL
Dusky Flycatcher|Empidonax oberholseri|DUFL
Western Flycatcher|Empidonax difficilis|WEFL|Pacific-slope Flycatcher|Cordilleran Flycatcher|PSFL|COFL
Buff-breasted Flycatcher|Empidonax fulvifrons|BBFL
**Eastern Phoebe|Sayornis phoebe|EAPH
*Black Phoebe|Sayornis nigricans|BLPH
*Say's Phoebe|Sayornis saya|SAPH
Vermilion Flycatcher|Pyrocephalus rubinus|VEFL

Black-capped Vireo|Vireo atricapilla|BCVI
*White-eyed Vireo|Vireo griseus|WEVI
Puerto Rican Vireo|Vireo latimeri|PRVI
Bell's Vireo|Vireo bellii|BEVI|Least Bell's Vireo
Gray Vireo|Vireo vicinior|GRVI
Hutton's Vireo|Vireo huttoni|HUVI
Yellow-throated Vireo|Vireo flavifrons|YTVI
Cassin's Vireo|Vireo cassinii|CAVI|Solitary Vireo
Blue-headed Vireo|Vireo solitarius|BHVI|Solitary Vireo
Plumbeous Vireo|Vireo plumbeus|PLVI|Solitary Vireo
Philadelphia Vireo|Vireo philadelphicus|PHVI
*Warbling Vireo|Vireo gilvus|WAVI|Eastern Warbling Vireo|Western Warbling Vireo
*Red-eyed Vireo|Vireo olivaceus|REVI
Yellow-green Vireo|Vireo flavoviridis|YGVI
Black-whiskered Vireo|Vireo altiloquus|BWVI
Kauai Elepaio|Chasiempis sclateri|KAEL
Oahu Elepaio|Chasiempis ibidis|OAEL
Hawaii Elepaio|Chasiempis sandwichensis|HAEL
*Loggerhead Shrike|Lanius ludovicianus|LOSH
Northern Shrike|Lanius borealis|NSHR

Canada Jay|Perisoreus canadensis|CAJA|Gray Jay|Whiskey Jack|GRAJ
Green Jay|Cyanocorax yncas|GRJA
Pinyon Jay|Gymnorhinus cyanocephalus|PIJA
**Blue Jay|Cyanocitta cristata|BLJA
*Steller's Jay|Cyanocitta stelleri|STJA
Florida Scrub-Jay|Aphelocoma coerulescens|FLSJ
Island Scrub-Jay|Aphelocoma insularis|ISSJ
*California Scrub-Jay|Aphelocoma californica|CASJ|Western Scrub-Jay|WESJ
Woodhouse's Scrub-Jay|Aphelocoma woodhouseii|WOSJ|Western Scrub-Jay|WESJ
Mexican Jay|Aphelocoma wollweberi|MEJA|Gray-breasted Jay
Clark's Nutcracker|Nucifraga columbiana|CLNU
*Black-billed Magpie|Pica hudsonia|BBMA
Yellow-billed Magpie|Pica nuttalli|YBMA
**American Crow|Corvus brachyrhynchos|AMCR|Common Crow|Northwestern Crow
Fish Crow|Corvus ossifragus|FICR
Hawaiian Crow|Corvus hawaiiensis|HCRO|Alala
Chihuahuan Raven|Corvus cryptoleucus|CHRA|White-necked Raven
*Common Raven|Corvus corax|CORA

Verdin|Auriparus flaviceps|VERD
**Black-capped Chickadee|Poecile atricapillus|BCCH
*Carolina Chickadee|Poecile carolinensis|CACH
Mountain Chickadee|Poecile gambeli|MOCH
Mexican Chickadee|Poecile sclateri|MECH
Chestnut-backed Chickadee|Poecile rufescens|CBCH
Boreal Chickadee|Poecile hudsonicus|BOCH
Bridled Titmouse|Baeolophus wollweberi|BRTI
Oak Titmouse|Baeolophus inornatus|OATI|Plain Titmouse
Juniper Titmouse|Baeolophus ridgwayi|JUTI|Plain Titmouse
**Tufted Titmouse|Baeolophus bicolor|TUTI
Black-crested Titmouse|Baeolophus atricristatus|BCTI
Eurasian Skylark|Alauda arvensis|EUSK
*Horned Lark|Eremophila alpestris|HOLA

Bank Swallow|Riparia riparia|BANS
**Tree Swallow|Tachycineta bicolor|TRES
Violet-green Swallow|Tachycineta thalassina|VGSW
Northern Rough-winged Swallow|Stelgidopteryx serripennis|NRWS
*Purple Martin|Progne subis|PUMA
Caribbean Martin|Progne dominicensis|CAMA
**Barn Swallow|Hirundo rustica|BARS
*Cliff Swallow|Petrochelidon pyrrhonota|CLSW
Cave Swallow|Petrochelidon fulva|CASW

*Bushtit|Psaltriparus minimus|BUSH
Japanese Bush Warbler|Horornis diphone|JBWA
Arctic Warbler|Phylloscopus borealis|ARWA
Millerbird|Acrocephalus familiaris|MILL
Red-vented Bulbul|Pycnonotus cafer|RVBU
Red-whiskered Bulbul|Pycnonotus jocosus|RWBU
Wrentit|Chamaea fasciata|WREN
Warbling White-eye|Zosterops japonicus|WAWE|Japanese White-eye|Mejiro
Chinese Hwamei|Garrulax canorus|CHHW|Melodious Laughingthrush
Red-billed Leiothrix|Leiothrix lutea|RBLE
*Ruby-crowned Kinglet|Corthylio calendula|RCKI|Regulus calendula
*Golden-crowned Kinglet|Regulus satrapa|GCKI
Bohemian Waxwing|Bombycilla garrulus|BOWA
*Cedar Waxwing|Bombycilla cedrorum|CEDW
Phainopepla|Phainopepla nitens|PHAI
**White-breasted Nuthatch|Sitta carolinensis|WBNU
*Red-breasted Nuthatch|Sitta canadensis|RBNU
Pygmy Nuthatch|Sitta pygmaea|PYNU
Brown-headed Nuthatch|Sitta pusilla|BHNU
*Brown Creeper|Certhia americana|BRCR
*Blue-gray Gnatcatcher|Polioptila caerulea|BGGN
Black-tailed Gnatcatcher|Polioptila melanura|BTGN
California Gnatcatcher|Polioptila californica|CAGN
Black-capped Gnatcatcher|Polioptila nigriceps|BCGN

Rock Wren|Salpinctes obsoletus|ROWR
Canyon Wren|Catherpes mexicanus|CANW
Cactus Wren|Campylorhynchus brunneicapillus|CACW
**Carolina Wren|Thryothorus ludovicianus|CARW
**Northern House Wren|Troglodytes aedon|NHWR|House Wren|HOWR
*Bewick's Wren|Thryomanes bewickii|BEWR
Pacific Wren|Troglodytes pacificus|PAWR
Winter Wren|Troglodytes hiemalis|WIWR
Sedge Wren|Cistothorus stellaris|SEWR|Short-billed Marsh Wren|Cistothorus platensis
Marsh Wren|Cistothorus palustris|MAWR|Long-billed Marsh Wren

*Gray Catbird|Dumetella carolinensis|GRCA
Pearly-eyed Thrasher|Margarops fuscatus|PETH
Curve-billed Thrasher|Toxostoma curvirostre|CBTH
*Brown Thrasher|Toxostoma rufum|BRTH
Long-billed Thrasher|Toxostoma longirostre|LBTH
Bendire's Thrasher|Toxostoma bendirei|BETH
California Thrasher|Toxostoma redivivum|CATH
LeConte's Thrasher|Toxostoma lecontei|LCTH
Crissal Thrasher|Toxostoma crissale|CRTH
Sage Thrasher|Oreoscoptes montanus|SATH
Bahama Mockingbird|Mimus gundlachii|BAMO
**Northern Mockingbird|Mimus polyglottos|NOMO
**European Starling|Sturnus vulgaris|EUST
Common Myna|Acridotheres tristis|COMY
American Dipper|Cinclus mexicanus|AMDI|Water Ouzel

**Eastern Bluebird|Sialia sialis|EABL
*Western Bluebird|Sialia mexicana|WEBL
*Mountain Bluebird|Sialia currucoides|MOBL
Townsend's Solitaire|Myadestes townsendi|TOSO
Omao|Myadestes obscurus|OMAO|Hawaiian Thrush
Puaiohi|Myadestes palmeri|PUAI|Small Kauai Thrush
Veery|Catharus fuscescens|VEER
Gray-cheeked Thrush|Catharus minimus|GCTH
Bicknell's Thrush|Catharus bicknelli|BITH
*Swainson's Thrush|Catharus ustulatus|SWTH|Olive-backed Thrush
*Hermit Thrush|Catharus guttatus|HETH
*Wood Thrush|Hylocichla mustelina|WOTH
Eyebrowed Thrush|Turdus obscurus|EYTH
Clay-colored Thrush|Turdus grayi|CCTH|Clay-colored Robin
Rufous-backed Robin|Turdus rufopalliatus|RBRO
**American Robin|Turdus migratorius|AMRO
Red-legged Thrush|Turdus plumbeus|RLTH
Varied Thrush|Ixoreus naevius|VATH
White-rumped Shama|Copsychus malabaricus|WRSH
Bluethroat|Cyanecula svecica|BLUE|Luscinia svecica
Siberian Rubythroat|Calliope calliope|SIRU
Northern Wheatear|Oenanthe oenanthe|NOWH

Olive Warbler|Peucedramus taeniatus|OLWA
Northern Red Bishop|Euplectes franciscanus|NRBI|Orange Bishop
Pin-tailed Whydah|Vidua macroura|PTWH
Bronze Mannikin|Spermestes cucullata|BRMA
African Silverbill|Euodice cantans|AFSI
Indian Silverbill|Euodice malabarica|INSI
Java Sparrow|Padda oryzivora|JASP
Scaly-breasted Munia|Lonchura punctulata|SBMU|Nutmeg Mannikin
Chestnut Munia|Lonchura atricapilla|CHMU
Red Avadavat|Amandava amandava|REAV
Orange-cheeked Waxbill|Estrilda melpoda|OCHW
Common Waxbill|Estrilda astrild|COMW
**House Sparrow|Passer domesticus|HOSP|English Sparrow
Eurasian Tree Sparrow|Passer montanus|ETSP
Eastern Yellow Wagtail|Motacilla tschutschensis|EYWA
White Wagtail|Motacilla alba|WHWA
Red-throated Pipit|Anthus cervinus|RTPI
*American Pipit|Anthus rubescens|AMPI|Water Pipit
Sprague's Pipit|Anthus spragueii|SPPI
`;
