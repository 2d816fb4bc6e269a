export const ar = {
  place: {
    outdoors: 'خارج المباني',
    building: 'مبنى',
    directions: 'الاتجاهات',
    setStart: 'ابدأ من هنا',
    addFavourite: 'أضف إلى المفضلة',
    removeFavourite: 'أزل من المفضلة',
  },
};

export const en = {
  place: {
    outdoors: 'Outdoors',
    building: 'Building',
    directions: 'Directions',
    setStart: 'Set as start',
    addFavourite: 'Add to favourites',
    removeFavourite: 'Remove from favourites',
  },
};
