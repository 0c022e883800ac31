import type { PostKind } from '@nestwick/contract';
import type { DemoSpecies } from '../drawings/plates';

/** Each holds in any month that the bird is present, and agrees with its picture. */
export const NOTES: Record<DemoSpecies, Record<PostKind, string[]>> = {
  'Northern Cardinal': {
    sighting: [
      'Male on an open branch, crest right up. Heard the metallic chip long before I found him.',
      'A pair working along the edge of the trail. She stayed in cover; he could not have been more obvious.',
      'Turning a seed over and over in his bill until the husk dropped off. Very tidy work.',
      'Two males chasing through the junipers. This is the one who kept the perch.',
      'Fresh from a bath in a puddle, then ten minutes of preening in the sun.',
      'I know they’re common. I still stop every time.',
      'Chipping hard at something low in the brush. It turned out to be a cat.',
    ],
    nest: [
      'Three speckled eggs in a loose cup of twigs and leaves, about five feet up in dense shrubs.',
      'Found it when the male carried food into the same bush twice. Three eggs. She was back on before I reached the path.',
      'Second try for this pair after a storm took the first nest. Three eggs, and much better hidden.',
      'She sings from the nest, which is how I noticed it. Three eggs on a lining of fine grass.',
    ],
  },
  'Blue Jay': {
    sighting: [
      'Spent five minutes looking for a Red-shouldered Hawk. It was this jay.',
      'Wedged an acorn under one foot and hammered it open in a dozen blows.',
      'Five of them mobbing something in the oaks. Never did see what.',
      'Giving the squeaky-gate call, with a full-body bob on every note.',
      'Silent for once, and close enough to count the bars on the tail.',
      'Buried something, saw me watching, dug it up and moved it.',
    ],
    nest: [
      'Bulky twig nest in an oak fork, lined with rootlets. Five olive eggs, seen with a mirror pole.',
      'The loudest birds in the park have gone completely quiet, and this is why. Five eggs.',
      'Watched them snap live twigs for this two weeks ago. Five spotted eggs now, and he brings all her meals.',
    ],
  },
  'Eastern Bluebird': {
    sighting: [
      'Male hunting from a low branch: drop to the grass, back up, repeat. Six catches in ten tries.',
      'A family group of five along the fence line, calling softly to each other.',
      'Looked gray until he turned into the sun. No picture does that blue justice.',
      'Hovered over the tall grass like a tiny kestrel before he pounced.',
      'Pair looking into an old woodpecker hole. He went in three times; she was not persuaded.',
    ],
    nest: [
      'Box 7: five pale blue eggs in a neat grass cup. Baffle sound, no ants, no wasps.',
      'One egg a day since my last check, and the clutch is complete at five. Hatching in about two weeks.',
      'Same box as last year. Five warm eggs, with both adults watching from the wire.',
      'Tapped first and she slipped out. Five eggs. Box closed again inside twenty seconds.',
    ],
  },
  'American Robin': {
    sighting: [
      'Run, stop, tilt the head, pull. Three worms in the time it took me to find my pencil.',
      'Guarding one berry bush against all comers, and eating very little of it.',
      'A dark-headed male with crisp white eye arcs. Worth a proper look for once.',
      'A dozen turning over leaves under the trees. It sounded like a much bigger animal.',
      'Gave the thin, high alarm call and froze. A Cooper’s Hawk came through seconds later.',
      'Taking turns at a shallow puddle, with a good deal of line-cutting.',
    ],
    nest: [
      'Four eggs, and they really are that color. Grass and mud cup in a crabapple, head high.',
      'She had a muddy breast all last week from shaping the cup. Four eggs today.',
      'Right above a busy path and nobody looks up. Four eggs, counted while she was off feeding.',
    ],
  },
  'Painted Bunting': {
    sighting: [
      'Adult male singing from the top of an elm. Blue, green, red: he looks colored in by a child.',
      'Riding grass stems down to the ground to strip the seeds. A green female close by.',
      'Forty minutes of hearing him, four seconds of seeing him. Worth it.',
      'Three males on territory along one half mile of brush. This one had the best perch.',
      'Showed him to a passing jogger, who said a word I won’t record here.',
    ],
    nest: [
      'Small, deep cup woven into low brush, bound with spider silk. Four finely speckled eggs.',
      'The female gave it away, slipping into the same thicket three times. Four eggs, none of them a cowbird’s.',
      'Four feet up and nearly invisible. Four eggs. The male sings thirty yards off and never visits.',
    ],
  },
  'Golden-cheeked Warbler': {
    sighting: [
      'Male giving the buzzy song from an old Ashe juniper on the canyon rim. Every one of them is a native Texan.',
      'Picking caterpillars from the oaks at eye level. That face glows even in deep shade.',
      'Two males countersinging across the creek. Seen from the trail, with no playback.',
      'Came down to drink at a seep, ten feet from my boots. I forgot to breathe.',
    ],
    nest: [
      'Found on a permitted survey. Strips of juniper bark bound with silk, about fifteen feet up. Four eggs.',
      'Out with the monitoring crew. Four eggs on a lining of hair, in a cup that looks just like the trunk.',
    ],
  },
  'Carolina Wren': {
    sighting: [
      'Teakettle, teakettle, teakettle. How does so much noise come out of so little bird?',
      'Went through a brush pile like a mouse and came out with a spider.',
      'A pair duetting: he sings, she answers with a long rattle.',
      'Scolded me the whole length of the footbridge, tail straight up.',
      'Creeping up a trunk and prying at the bark as if it were a nuthatch.',
      'Sang one phrase thirty-one times, then switched to another. I counted.',
    ],
    nest: [
      'In a flowerpot by the tool shed, naturally. A dome of leaves and moss with a side door. Five eggs.',
      'Five rusty-speckled eggs at the back of a planter. The staff have agreed not to water it.',
      'Built in four days in a pot that someone put down for a moment. Five eggs, and a scrap of snakeskin in the wall.',
    ],
  },
  'Cedar Waxwing': {
    sighting: [
      'About forty came in at once, stripped half a bush and left together. This one stayed for seconds.',
      'Two passing a berry back and forth along a branch. It changed bills five times.',
      'Close enough to see the red wax on the wing tips. Not a feather out of place.',
      'Heard the high, thin whistles overhead first. Glad I still can.',
      'Tossing berries up and swallowing them whole. I lost count at nine.',
      'A tight flock in the treetop, all facing the same way into the wind.',
    ],
    nest: [
      'Late nesters, timed for the fruit. Four blue-gray eggs with black dots, in a cedar fork.',
      'An untidy cup of grass and cattail down, partly stolen from an old kingbird nest. Four eggs.',
    ],
  },
  Killdeer: {
    sighting: [
      'Shouting its own name from the gravel bar. Both breast bands and the red eye ring showed well.',
      'Pattering one foot in the wet sand to stir something up, then snatching it.',
      'Seven along the waterline. I only saw them when they moved.',
      'Flashed that orange rump as it landed, then stood bobbing at me.',
      'Raised the alarm and put up every other bird on the shore. Thanks, friend.',
    ],
    nest: [
      'Four eggs, points together, in a bare scrape at the edge of the gravel lot. Staff have put cones out.',
      'Got the full broken-wing act, so I stood still and looked down. Four eggs, two steps ahead. Backed out the way I came.',
      'Took three passes with the scope to find it again. Four blotched eggs, ringed with pale pebbles.',
    ],
  },
  'Great Blue Heron': {
    sighting: [
      'Motionless for eleven minutes, then one strike and a sunfish.',
      'Wading the edge of the cattails so slowly that it left no ripple.',
      'Caught a catfish that looked far too big, and got it down on the fourth try.',
      'Came in low with a croak like a rusty gate. Pure pterodactyl.',
      'An adult with long plumes, in the same shallows as on my last three visits.',
      'Saw off a second heron with its wings spread and its bill to the sky.',
    ],
    nest: [
      'Stick platform in a dead tree over the water. Four pale blue eggs, scoped from high ground at the changeover.',
      'One of nine active nests here. He presents each stick and she decides where it goes. Four eggs.',
      'The adult stood to turn the eggs and I counted four. Watched from well back.',
    ],
  },
  'Great Horned Owl': {
    sighting: [
      'Out on an open limb at last light, white throat puffing with every hoot.',
      'The crows found it first. It ignored them, and then it ignored me.',
      'A pair calling at dusk, his voice lower than hers though she is the bigger bird.',
      'Pellets under the tree made me look up. It was already looking down.',
      'Sat for a few minutes after sunset, then dropped off the branch without a sound.',
    ],
    nest: [
      'They have taken over last year’s Red-tail nest. Two round white eggs, scoped from the slope when she left at dusk.',
      'For a week all I saw was ear tufts. Tonight she stood to stretch: two eggs.',
      'Two eggs in an old stick nest, with a little down for a lining. He called from close by, so I kept well back.',
    ],
  },
  'Bald Eagle': {
    sighting: [
      'Adult on a snag over the water. Every duck in sight knew exactly where it was.',
      'Took a fish off the surface without wetting more than its feet.',
      'Filled the whole scope. Such a fierce face, and such a squeaky little voice.',
      'One adult and two mottled youngsters, arguing over the same carp.',
      'Sat for an hour and did nothing whatever. I watched the whole thing.',
    ],
    nest: [
      'Sixth year for this nest, and it must be seven feet across. Two eggs, scoped from the overlook a quarter mile off.',
      'Saw two eggs at the changeover. The male came in with a fresh green sprig for the rim.',
      'Rebuilt since the windstorm, and bigger than before. Two eggs. Seen from well outside the closure.',
    ],
  },
  'Wood Duck': {
    sighting: [
      'A drake drifted out from under the overhanging branches into full sun. Ridiculous bird.',
      'Three pairs in the quiet backwater. A hen’s rising squeal gave them away.',
      'Dabbling for sunken acorns along the bank and swallowing them whole.',
      'Was perched twenty feet up a tree before he dropped to the water. I never get used to that.',
      'Sat still behind a trunk for a quarter of an hour, and he swam right past.',
    ],
    nest: [
      'Box check while the hen was out feeding: nine eggs under a thick quilt of down. Covered them again.',
      'Nine cream eggs on the fresh shavings we put in this winter. The predator guard is holding.',
      'She has started adding down, so the clutch is nearly done. Nine so far.',
    ],
  },
  "Anna's Hummingbird": {
    sighting: [
      'Head looked black, black, black, and then he turned and it went off like a flare.',
      'Working the same red flowers in the same order, about every ten minutes.',
      'Singing his scratchy little song between feeds. It sounds like a bad radio.',
      'Chased off two rivals and a bee, then hovered in front of my red hat.',
    ],
    nest: [
      'The size of half a walnut: plant down and spider silk, shingled with lichen. Two eggs like jelly beans.',
      'Followed her from a cobweb back to this twig. Two eggs, and she is still adding to the rim.',
    ],
  },
};

export const AFTERTHOUGHTS: Record<PostKind, string[]> = {
  sighting: [
    'Calm and clear.',
    'Light wind from the south.',
    'Just after the rain stopped.',
    'Had the place to myself.',
    'Thirty-four species on the walk.',
    'Best bird of a slow day.',
    'On the way back to the car, of course.',
    'Breezy, with good light.',
  ],
  nest: [
    'Next check in four days.',
    'Left by a different route.',
    'No sign of predators.',
    'Kept the visit under a minute.',
    'Dry and still.',
  ],
};
