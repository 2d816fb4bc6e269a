// Soft enough that the maroon route, the amber destination and the labels stand out on them.
export const planColors = {
  slab: '#efe9e6',
  hall: '#ffffff',
  hallEdge: '#cbbfbd',
  wall: '#7d666a',
  outerWall: '#6b2a37',
  rail: '#b5a5a7',
  obstacle: '#d8cfcd',
  shaft: '#e6e2e4',
  tread: '#9d8d91',
  lift: '#d9dcea',
  liftMark: '#59607f',
  entrance: '#912338',
  room: '#f3eeea',
  byCategory: { lectureHall: '#f5dbdf', lab: '#dbe9ea', office: '#f7eddc' },
  byType: {
    toilets: '#dbe6f5',
    prayer: '#dcecdc',
    food: '#f9e2cf',
    library: '#e8e0f0',
    clinic: '#fbe3e0',
  },
};
