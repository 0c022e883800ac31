export const ADVICE = {
  'The bird comes first': [
    'A nest can’t move. Every visit, and every person who learns where it is, adds to the risk that it is trampled, robbed or abandoned. No record or photo is worth that.',
    'Watch through binoculars or a long lens. If a bird stares at you, calls in alarm, feigns injury or waits nearby with food, you are too close: back away.',
  ],
  Precision: [
    'Five decimals of latitude and longitude lead to within a few feet of a nest. Two decimals give a square about two-thirds of a mile long, which says where a bird lives without leading anyone to it.',
    'A public post is rounded to two decimals unless you turn that off, and a sensitive species always is. Your own journal keeps the exact spot.',
    'You needn’t stand at a nest to pin it. Stay back, and move the map until the crosshair is over the place.',
  ],
  Timing: [
    'Check a nest no more than every three or four days, and leave within a minute. Never touch it or move the leaves that hide it.',
    'Stay away in the early morning, after dusk, and in cold or wet weather. Take most care when incubation has just begun, and when the young are nearly grown and may jump too soon. Don’t play recordings near a nest or a roost.',
    'The safest time to make a nest public is after the young have left. Owls, hawks and herons often return to the same place, so keep theirs rounded even then.',
  ],
  'Public visibility': [
    'A new post starts as Bonds only. Your bonds see those posts and their locations, so bond with people you trust.',
    'Any watcher can see a public post, with its notes and comments. You can hide it again, but you can’t take back what they have seen. A trail name in the notes, or a landmark in the photo, can give away a spot that rounding has hidden.',
    'Ask before entering private land, or posting from it. Tell your state wildlife agency or the land’s manager of a rare bird’s nest, and keep it off the public map.',
  ],
  'Community guidelines': [
    'Don’t harass other watchers, post spam, show or encourage the disturbance of birds, or use Nestwick for anything illegal. Don’t give away the exact place of someone else’s nest.',
    'Report a post, comment or profile that breaks these guidelines. Moderators can hide content and suspend accounts.',
  ],
  'Legal references': [
    'Federal law protects most native birds, with their nests and eggs. States, tribes and land managers add rules of their own. These summaries aren’t legal advice, and the law can change. The links open in your browser.',
  ],
};
