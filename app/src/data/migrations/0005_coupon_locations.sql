ALTER TABLE `coupons` ADD `withheld` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `coupons` SET `confirmed` = json_set(`confirmed`,
	'$.partner.offer', NULL,
	'$.partner.locations', json_array(json_remove(json_extract(`confirmed`, '$.partner'), '$.sample')),
	'$.redeemedLocation', NULL);--> statement-breakpoint
UPDATE `coupons` SET `redeem_key` = NULL,
	`confirmed` = json_set(`confirmed`, '$.redeemedLocation', json_extract(`confirmed`, '$.partner.locations[0]'))
	WHERE json_extract(`confirmed`, '$.status') = 'redeemed';--> statement-breakpoint
DELETE FROM `cached_answers` WHERE `key` = '/partners';
